import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import Empty from '../../components/Empty';
import Popup from '../../components/layout/Popup';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import Text from '../../components/Text';
import { titleOf } from '../../rules/words/fieldWords';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { previewUndo, undoImport, usePastImports } from '../../state/transfer';
import { useToast } from '../../state/ui/feedback';
import { describeCounts } from './counts';
import PagedSection from './PagedSection';

/** Says what would go and what stays, and then takes the import back. `undo` is from `previewUndo`. */
const Question = ({ undo: { id, counts, restored, kept }, onUndone, onClose }) => {
  const formats = useFormats();
  const toast = useToast();
  const going = describeCounts(counts);
  const confirm = async () => {
    await undoImport(id).finally(onClose);
    toast(t`Import undone`);
    onUndone?.();
  };
  return (
    <Popup title={t`Undo this import?`} onClose={onClose}>
      {Boolean(going) && (
        <Text>
          {t({ message: `This takes ${{ counts: going }} out of the planner.`, comment: 'counts is a list such as “2 cases and 1 hearing”' })}
        </Text>
      )}
      {restored > 0 && <Text>{plural(restored, { one: '# entry gets its old values back.', other: '# entries get their old values back.' })}</Text>}
      {!going && !restored && <Text>{t`Nothing of it is left to take back.`}</Text>}
      <PagedSection
        label={t`You have worked on these, so they stay`}
        items={kept}
        renderItem={({ record, parent }) => (
          <Row
            key={record.id}
            title={titleOf(record)}
            detail={joinParts(record.date && formats.moment(record), record.number, parent && titleOf(parent))}
          />
        )}
      />
      <Button kind="danger" label={t`Undo import`} onPress={confirm} />
    </Popup>
  );
};

/** For the import `id`, which has just been made. */
export const UndoImportButton = ({ id, onUndone }) => {
  const [undo, setUndo] = useState();
  return (
    <>
      <Button icon="undo" label={t`Undo import`} onPress={async () => setUndo(await previewUndo(id))} />
      {undo && <Question undo={undo} onUndone={onUndone} onClose={() => setUndo(undefined)} />}
    </>
  );
};

/** The row in Settings, while there is an import to take back. */
export const UndoImportSettings = () => {
  const go = useGo();
  const formats = useFormats();
  const [latest] = usePastImports() ?? [];
  if (!latest) return null;
  return (
    <Row
      icon="undo"
      title={t`Undo import`}
      detail={joinParts(latest.name, formats.instant(latest.at))}
      opens="UndoImport"
      onPress={() => go.open('UndoImport')}
    />
  );
};

const UndoImport = () => {
  const formats = useFormats();
  const imports = usePastImports();
  const [undo, setUndo] = useState();
  return (
    <Screen title={t`Undo import`}>
      {imports?.length === 0 && (
        <Empty icon="undo" title={t`No import to undo`} message={t`The last ten imports made on this device are listed here.`} />
      )}
      {imports?.length > 0 && <Text tone="muted">{t`Choose an import to see what would go. What you have worked on since stays.`}</Text>}
      {imports?.map(({ id, name, at, counts }) => (
        <Row
          key={id}
          icon="undo"
          title={name}
          subtitle={formats.instant(at)}
          detail={describeCounts(counts)}
          onPress={async () => setUndo(await previewUndo(id))}
        />
      ))}
      {undo && <Question undo={undo} onClose={() => setUndo(undefined)} />}
    </Screen>
  );
};

export default UndoImport;
