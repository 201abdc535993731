import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { titleOf } from '../../rules/words/fieldWords';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useHistoryExtras, useHistoryNotes } from '../../state/papers';
import PaperScreen from './PaperScreen';
import Ticks, { NoteTicks } from './Ticks';

const Extras = ({ caseId, itemIds, noteIds, onChange }) => {
  const formats = useFormats();
  const items = useHistoryExtras(caseId)?.map((item) => ({ id: item.id, label: titleOf(item), hint: formats.moment(item) }));
  const notes = useHistoryNotes(caseId)?.map(({ note, item }) => ({
    id: note.id,
    label: note.text,
    hint: item ? joinParts(titleOf(item), formats.date(item.date)) : joinParts(t`On the case`, formats.instant(note.createdAt)),
  }));
  return (
    <>
      <Ticks
        label={t`Meetings and deadlines`}
        hint={t`The history has the hearings, and of these only those that you tick.`}
        offered={items}
        ids={itemIds}
        onChange={(ids) => onChange({ itemIds: ids, noteIds })}
      />
      <NoteTicks offered={notes} ids={noteIds} onChange={(ids) => onChange({ itemIds, noteIds: ids })} />
    </>
  );
};

/** The ticks are not remembered, as the next copy may be for other eyes. */
const CaseHistory = ({ route }) => {
  const { caseId } = route.params;
  const [ticked, setTicked] = useState({ itemIds: [], noteIds: [] });
  return (
    <PaperScreen
      title={t`Case history`}
      asked={{ kind: 'history', caseId, ...ticked }}
      renderOptions={() => <Extras caseId={caseId} {...ticked} onChange={setTicked} />}
    />
  );
};

export default CaseHistory;
