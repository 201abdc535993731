import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import ChoiceField from '../../components/form/ChoiceField';
import MomentField from '../../components/form/MomentField';
import PickField from '../../components/form/PickField';
import { describeEntity } from '../../rules/entities';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';

export const kindsOfStart = (from, { hearings, deadlines = [] }) =>
  [
    { value: 'date', label: t`A date` },
    (hearings.length || from === 'hearing') && { value: 'hearing', label: t`A hearing` },
    (deadlines.length || from === 'deadline') && { value: 'deadline', label: t`A deadline` },
  ].filter(Boolean);

/** Which hearing or deadline a count starts at, unless it starts on a date. One that `folds` takes a single line once it is chosen. */
export const AnchorField = ({ hearings, deadlines, folds }) => {
  const formats = useFormats();
  const [from, hearingId] = useWatch({ name: ['from', 'hearingId'] });
  const HearingField = folds && hearings.some(({ id }) => id === hearingId) ? PickField : ChoiceField;
  const optionsOf = (items) =>
    items.map((item) => ({ value: item.id, label: joinParts(formats.moment(item), describeEntity(item.entity).title(item)) }));
  return (
    <>
      {from === 'hearing' && <HearingField name="hearingId" label={t`Hearing`} options={optionsOf(hearings)} />}
      {from === 'deadline' && <ChoiceField name="deadlineId" label={t`Deadline`} options={optionsOf(deadlines)} />}
    </>
  );
};

/** Where a count starts: on a date, or at one of `hearings` or `deadlines`. */
const StartFields = ({ caseId, label, ...anchors }) => {
  const from = useWatch({ name: 'from' });
  const kinds = kindsOfStart(from, anchors);
  return (
    <>
      {kinds.length > 1 && <ChoiceField name="from" label={t`Count from`} options={kinds} />}
      {from === 'date' && (
        <MomentField name="start" label={label ?? t({ message: 'Start', context: 'the day that a period runs from' })} caseId={caseId} />
      )}
      <AnchorField {...anchors} />
    </>
  );
};

export default StartFields;
