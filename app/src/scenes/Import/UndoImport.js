import { useState } from 'react';
import Button from '../../components/controls/Button';
import Popup from '../../components/layout/Popup';
import Row from '../../components/layout/Row';
import Text from '../../components/Text';
import { titleOf } from '../../rules/words/fieldWords';
import { joinParts, plural } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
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
    try {
      await undoImport(id);
    } finally {
      onClose();
    }
    toast('Import undone');
    onUndone?.();
  };
  return (
    <Popup title="Undo this import?" onClose={onClose}>
      {Boolean(going) && <Text>{`This takes ${going} out of the planner.`}</Text>}
      {restored > 0 && <Text>{`${plural(restored, 'entry gets its', 'entries get their')} old values back.`}</Text>}
      {!going && !restored && <Text>Nothing of it is left to take back.</Text>}
      <PagedSection
        label="You have worked on these, so they stay"
        items={kept}
        renderItem={({ record, parent }) => (
          <Row
            key={record.id}
            title={titleOf(record)}
            detail={joinParts(record.date && formats.moment(record), record.number, parent && titleOf(parent))}
          />
        )}
      />
      <Button kind="danger" label="Undo import" onPress={confirm} />
    </Popup>
  );
};

/** For the import `id`, which has just been made. */
export const UndoImportButton = ({ id, onUndone }) => {
  const [undo, setUndo] = useState();
  return (
    <>
      <Button icon="undo" label="Undo import" onPress={async () => setUndo(await previewUndo(id))} />
      {undo && <Question undo={undo} onUndone={onUndone} onClose={() => setUndo(undefined)} />}
    </>
  );
};

/** The row in Settings, while there is an import to take back. */
const UndoImport = () => {
  const formats = useFormats();
  const imports = usePastImports() ?? [];
  const [isChoosing, setChoosing] = useState(false);
  const [undo, setUndo] = useState();
  const ask = async ({ id }) => {
    setUndo(await previewUndo(id));
    setChoosing(false);
  };
  const [latest] = imports;
  if (!latest) return null;
  return (
    <>
      <Row
        icon="undo"
        title="Undo import"
        detail={joinParts(latest.name, formats.instant(latest.at))}
        onPress={() => (imports.length > 1 ? setChoosing(true) : ask(latest))}
      />
      {isChoosing && (
        <Popup title="Undo which import?" onClose={() => setChoosing(false)}>
          {imports.map((each) => (
            <Row key={each.id} title={each.name} subtitle={formats.instant(each.at)} detail={describeCounts(each.counts)} onPress={() => ask(each)} />
          ))}
        </Popup>
      )}
      {undo && <Question undo={undo} onClose={() => setUndo(undefined)} />}
    </>
  );
};

export default UndoImport;
