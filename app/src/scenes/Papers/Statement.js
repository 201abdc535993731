import { t } from '@lingui/core/macro';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import Toggle from '../../components/controls/Toggle';
import Field from '../../components/form/Field';
import Popup from '../../components/layout/Popup';
import { isOnStatement } from '../../rules/entities/ledgerEntry';
import { signedAmount } from '../../rules/money/money';
import { titleOf } from '../../rules/words/fieldWords';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { handBack } from '../../state/core/navigation';
import { useLimit } from '../../state/core/records';
import { useMoney } from '../../state/ledger';
import { approveEntries, isApproved, setOnStatement, useCandidates } from '../../state/statement';
import PeriodButton from '../Accounts/PeriodButton';
import PaperScreen from './PaperScreen';

/** `renderEnd(entries)` follows once all of them are on show. */
const EntryChoices = ({ caseId, period, renderEnd }) => {
  const formats = useFormats();
  const money = useMoney();
  const entries = useCandidates({ caseId, period });
  const [limit, showMore] = useLimit(50, 200);
  if (!entries) return null;
  const hintOf = (entry) =>
    joinParts(
      formats.date(entry.date),
      money(signedAmount(entry), entry.currency),
      entry.description && entry.category,
      entry.date < period?.from && t`Brought forward`
    );
  return (
    <>
      <Field label={t`On the statement`} hint={t`An entry that you untick is in none of its totals, and stays off later statements.`}>
        {entries.slice(0, limit).map((entry) => (
          <Toggle
            key={entry.id}
            role="checkbox"
            label={titleOf(entry)}
            hint={hintOf(entry)}
            value={isOnStatement(entry)}
            onChange={(isOn) => setOnStatement(entry, isOn)}
          />
        ))}
      </Field>
      {entries.length > limit ? <Button label={t`Show more entries`} onPress={showMore} /> : renderEnd?.(entries)}
    </>
  );
};

/** A change of its period is handed back to the ledger that opened it. */
const Statement = ({ route }) => {
  const { caseId, periodToken } = route.params;
  const [period, setPeriod] = useState(route.params.period);
  const [waiting, setWaiting] = useState(null);
  const subject = { caseId, period };

  const changePeriod = (chosen) => {
    setPeriod(chosen);
    handBack(periodToken, chosen);
  };
  const sendOnceApproved = async (output) => ((await isApproved(subject)) ? output.send() : setWaiting(output));
  const approve = async (entries) => {
    setWaiting(null);
    await approveEntries(caseId, entries);
    await sendOnceApproved(waiting);
  };

  return (
    <>
      <PaperScreen
        title={t`Statement`}
        asked={{ kind: 'statement', ...subject }}
        band={<PeriodButton kind="onBand" period={period} onChange={changePeriod} />}
        renderOptions={() => <EntryChoices {...subject} />}
        onOutput={sendOnceApproved}
      />
      {waiting && (
        <Popup title={t`Which entries go?`} onClose={() => setWaiting(null)}>
          <EntryChoices {...subject} renderEnd={(entries) => <Button kind="primary" label={t`Continue`} onPress={() => approve(entries)} />} />
        </Popup>
      )}
    </>
  );
};

export default Statement;
