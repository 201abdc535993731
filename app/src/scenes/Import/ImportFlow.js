import { plural, t } from '@lingui/core/macro';
import isEmpty from 'lodash/isEmpty';
import Button from '../../components/controls/Button';
import Empty from '../../components/Empty';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import Progress from '../../components/Progress';
import Text from '../../components/Text';
import { isAboutDate } from '../../rules/import/changes';
import { useGo } from '../../state/core/navigation';
import { describeCounts } from './counts';
import Messages from './Messages';
import { UndoImportButton } from './UndoImport';

const hasWork = (plan) => !isEmpty(plan?.counts);

const describeAdded = (counts) =>
  counts ? t({ message: `Imported ${counts}`, comment: 'counts is a list such as “2 cases and 1 hearing”' }) : t`Imported nothing new`;

/** Said before and after the import, as a date that is left as it was may be a wrong one. */
const DatesLeft = ({ plan }) => {
  const count = plan.changes.filter((change) => !change.ticked && !change.excludes && isAboutDate(change)).length;
  return (
    count > 0 && (
      <Notice
        tone="warning"
        message={plural(count, {
          one: '# change to a date is not ticked, so there the planner differs from the file.',
          other: '# changes to dates are not ticked, so there the planner differs from the file.',
        })}
      />
    )
  );
};

/** The count of what will be imported, with the children under it. */
export const Summary = ({ plan, always, children }) => (
  <Stack>
    <Text role="status" variant="heading">
      {hasWork(plan)
        ? t({ message: `${{ counts: describeCounts(plan.counts, always) }} to import`, comment: 'counts is a list such as “2 cases and 1 hearing”' })
        : t`Nothing to import`}
    </Text>
    <DatesLeft plan={plan} />
    {children}
  </Stack>
);

/** The screens of an import: choosing a file, its preview (the children), progress and the end. `flow` is from `useImport`. */
const ImportFlow = ({ title, icon, invitation, always, leftOutLabel, flow, children }) => {
  const go = useGo();
  const { file, preview, busy, progress, added, importId, failure, pick, run, startAgain } = flow;
  const failed = Boolean(failure) && <Notice tone="danger" message={failure} />;

  if (!file)
    return (
      <Screen title={title} footer={<Button kind="primary" icon="file-import-outline" label={t`Choose file`} onPress={pick} />}>
        {failed}
        <Empty icon={icon} {...invitation} />
      </Screen>
    );

  if (progress !== undefined)
    return (
      <Screen title={title}>
        <Progress icon={icon} doing={t`Importing`} share={progress} message={t`If it is interrupted, nothing changes.`} />
      </Screen>
    );

  if (added)
    return (
      <Screen title={title} footer={<Button kind="primary" label={t({ message: 'Done', context: 'closes the screen' })} onPress={go.back} />}>
        <Empty icon="check" title={describeAdded(describeCounts(added, always))}>
          {Boolean(importId) && <UndoImportButton id={importId} onUndone={startAgain} />}
        </Empty>
        <DatesLeft plan={preview.plan} />
        <Messages label={leftOutLabel} tone="danger" messages={preview.plan.problems} />
      </Screen>
    );

  const footer = (
    <>
      {failed}
      <Button kind="primary" label={t`Import`} disabled={busy || !hasWork(preview.plan)} onPress={run} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Row icon={icon} title={file.name} subtitle={t`Choose another file`} onPress={pick} />
      {children}
    </Screen>
  );
};

export default ImportFlow;
