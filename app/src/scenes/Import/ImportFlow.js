import Button from '../../components/controls/Button';
import Empty from '../../components/Empty';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import Stack from '../../components/layout/Stack';
import Notice from '../../components/Notice';
import Progress from '../../components/Progress';
import Text from '../../components/Text';
import { describeEntity } from '../../rules/entities';
import { labelOfMany } from '../../rules/import/values';
import { plural } from '../../rules/words/text';
import { useGo } from '../../state/core/navigation';
import Messages from './Messages';

const COUNTED = ['case', 'hearing', 'meeting', 'deadline', 'personalEntry'];

/** "2 cases, 1 hearing and 3 deadlines". `always` names the kinds that are counted even when there is none. */
export const describeCounts = (counts, always = []) => {
  const parts = COUNTED.filter((entity) => counts[entity] || always.includes(entity)).map((entity) =>
    plural(counts[entity] ?? 0, describeEntity(entity).label, labelOfMany(entity))
  );
  return [parts.slice(0, -1).join(', '), ...parts.slice(-1)].filter(Boolean).join(' and ');
};

/** The count of what will be imported, with the children under it. */
export const Summary = ({ plan, always, children }) => (
  <Stack>
    <Text role="status" variant="heading">
      {plan.records.length ? `${describeCounts(plan.counts, always)} to import` : 'Nothing to import'}
    </Text>
    {children}
  </Stack>
);

/** The screens of an import: choosing a file, its preview (the children), progress and the end. `flow` is from `useImport`. */
const ImportFlow = ({ title, icon, invitation, always, leftOutLabel, flow, children }) => {
  const go = useGo();
  const { file, preview, busy, progress, added, failure, pick, run } = flow;
  const failed = Boolean(failure) && <Notice tone="danger" message={failure} />;

  if (!file)
    return (
      <Screen title={title} footer={<Button kind="primary" icon="file-import-outline" label="Choose file" onPress={pick} />}>
        {failed}
        <Empty icon={icon} {...invitation} />
      </Screen>
    );

  if (progress !== undefined)
    return (
      <Screen title={title}>
        <Progress icon={icon} doing="Importing" share={progress} message="If it is interrupted, nothing changes." />
      </Screen>
    );

  if (added)
    return (
      <Screen title={title} footer={<Button kind="primary" label="Done" onPress={go.back} />}>
        <Empty icon="check" title={`Imported ${describeCounts(added, always) || 'nothing new'}`} />
        <Messages label={leftOutLabel} tone="danger" messages={preview.plan.problems} />
      </Screen>
    );

  const footer = (
    <>
      {failed}
      <Button kind="primary" label="Import" disabled={busy || !preview.plan?.records.length} onPress={run} />
    </>
  );
  return (
    <Screen title={title} footer={footer}>
      <Row icon={icon} title={file.name} subtitle="Choose another file" onPress={pick} />
      {children}
    </Screen>
  );
};

export default ImportFlow;
