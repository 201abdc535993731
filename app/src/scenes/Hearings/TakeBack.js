import Button from '../../components/controls/Button';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useRecord } from '../../state/core/records';
import { reopenHearing, undoPostponement } from '../../state/hearings';
import { useAsk } from '../../state/ui/feedback';

/** Takes back the last thing recorded in a hearing's chain. A postponement can be undone from its old date or its new one. */
const TakeBack = ({ hearing }) => {
  const go = useGo();
  const ask = useAsk();
  const formats = useFormats();
  const earlier = useRecord(hearing.previousId);

  if (['held', 'cancelled'].includes(hearing.state)) return <Button icon="undo" label="Reopen hearing" onPress={() => reopenHearing(hearing.id)} />;
  const postponed = hearing.state === 'postponed' ? hearing : earlier;
  if (!postponed) return null;

  const undo = async () => {
    const dropped = postponed.postponedTo ? ` The hearing on ${formats.moment(postponed.postponedTo)} goes, and its notes are kept.` : '';
    const confirmed = await ask({
      title: 'Undo the postponement?',
      message: `The hearing is scheduled again for ${formats.moment(postponed)}.${dropped}`,
      choices: [{ label: 'Restore the old date', value: true, kind: 'primary' }],
    });
    if (!confirmed) return;
    await undoPostponement(postponed.id);
    if (postponed !== hearing) go.replace('HearingDetail', { id: postponed.id });
  };
  return <Button icon="undo" label="Undo postponement" onPress={undo} />;
};

export default TakeBack;
