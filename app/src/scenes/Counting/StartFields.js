import { useWatch } from 'react-hook-form';
import ChoiceField from '../../components/form/ChoiceField';
import MomentField from '../../components/form/MomentField';
import { describeEntity } from '../../rules/entities';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';

/** Where a count starts: on a date, or at one of `hearings` or `deadlines`. */
const StartFields = ({ caseId, hearings, deadlines = [] }) => {
  const formats = useFormats();
  const from = useWatch({ name: 'from' });
  const kinds = [
    { value: 'date', label: 'A date' },
    (hearings.length || from === 'hearing') && { value: 'hearing', label: 'A hearing' },
    (deadlines.length || from === 'deadline') && { value: 'deadline', label: 'A deadline' },
  ].filter(Boolean);
  const optionsOf = (items) =>
    items.map((item) => ({ value: item.id, label: joinParts(formats.moment(item), describeEntity(item.entity).title(item)) }));
  return (
    <>
      {kinds.length > 1 && <ChoiceField name="from" label="Count from" options={kinds} />}
      {from === 'date' && <MomentField name="start" label="Start" caseId={caseId} />}
      {from === 'hearing' && <ChoiceField name="hearingId" label="Hearing" options={optionsOf(hearings)} />}
      {from === 'deadline' && <ChoiceField name="deadlineId" label="Deadline" options={optionsOf(deadlines)} />}
    </>
  );
};

/** The question of a method's rules, once the date hangs on it or it has been answered. */
export const AnswerField = ({ method: { question }, isNeeded }) => {
  const answer = useWatch({ name: 'answer' });
  if (!question || !(isNeeded || answer in question.answers)) return null;
  return <ChoiceField name="answer" label={question.text} options={Object.entries(question.answers).map(([value, label]) => ({ value, label }))} />;
};

export default StartFields;
