import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { nameRecord, useRecord } from '../../state/core/records';
import { reopenHearing, undoPostponement, withdrawNewDate } from '../../state/hearings';
import { useAsk } from '../../state/ui/feedback';

const Reopen = ({ hearing }) => {
  const ask = useAsk();
  const formats = useFormats();
  const next = useRecord(hearing.nextHearing?.id);
  const reopen = async () => {
    if (next?.state !== 'scheduled') return reopenHearing(hearing.id);
    const options = await ask({
      title: t`Reopen the hearing?`,
      message: [
        await nameRecord(hearing.id),
        t`Its next hearing is on ${{ when: formats.moment(next) }}. If you keep that and record another date, it moves there.`,
      ].join('\n\n'),
      choices: [
        { label: t`Keep the next hearing`, value: { withNext: false }, kind: 'primary' },
        { label: t`Withdraw the next hearing`, value: { withNext: true }, kind: 'danger' },
      ],
    });
    return options && reopenHearing(hearing.id, options);
  };
  return <Button icon="undo" label={t`Reopen hearing`} onPress={reopen} />;
};

/** From the old date or the new one. The court may have postponed it all the same, so the new date can go alone. */
const UndoPostponement = ({ hearing }) => {
  const go = useGo();
  const ask = useAsk();
  const formats = useFormats();
  const other = useRecord(hearing.state === 'postponed' ? hearing.postponedToId : hearing.previousId);
  const [postponed, successor] = hearing.state === 'postponed' ? [hearing, other] : [other, hearing];
  if (!postponed) return null;

  const undo = async () => {
    const restore = { label: t`Restore the old date`, value: undoPostponement };
    const wait = successor && { label: t`Wait for a date again`, value: withdrawNewDate };
    const [likeliest, ...others] = (successor?.relisted ? [wait, restore] : [restore, wait]).filter(Boolean);
    const effects = [
      t`It was set for ${{ when: formats.moment(postponed) }}.`,
      successor && t`${{ when: formats.moment(successor) }} is marked withdrawn. Its notes and tied deadlines stay with the hearing.`,
    ];
    const takeBack = await ask({
      title: t`Undo the postponement?`,
      message: `${await nameRecord(postponed.id)}\n\n${effects.filter(Boolean).join(' ')}`,
      choices: [{ ...likeliest, kind: 'primary' }, ...others],
    });
    if (!takeBack) return;
    await takeBack(postponed.id);
    if (postponed !== hearing) go.replace('HearingDetail', { id: postponed.id });
  };
  return <Button icon="undo" label={t`Undo postponement`} onPress={undo} />;
};

/** Takes back the last thing recorded in a hearing's chain. */
const TakeBack = ({ hearing }) =>
  ['held', 'cancelled'].includes(hearing.state) ? <Reopen hearing={hearing} /> : <UndoPostponement hearing={hearing} />;

export default TakeBack;
