import { t } from '@lingui/core/macro';
import CaseTitle from '../../components/form/CaseTitle';
import MomentField from '../../components/form/MomentField';
import RecordForm from '../../components/form/RecordForm';
import TextField from '../../components/form/TextField';
import ToggleField from '../../components/form/ToggleField';
import DeleteButton from '../../components/records/DeleteButton';
import { describeEntity } from '../../rules/entities';
import { date, optional } from '../../rules/entities/fields';
import { useFormats } from '../../state/core/locale';
import { nameRecord } from '../../state/core/records';
import { useSlipUndo } from '../../state/slips';
import { saveTodo } from '../../state/todos';
import { useToast } from '../../state/ui/feedback';
import HistorySection from '../History/HistorySection';
import Corrections from '../Slips/Corrections';

const schema = describeEntity('todo').schema.extend({ date: optional(date) });

/** `{ id }` edits a to-do; `{ caseId }` adds one. */
const TodoForm = ({ route }) => {
  const { id, caseId } = route.params;
  const formats = useFormats();
  const toast = useToast();
  const offerUndo = useSlipUndo();

  const save = async (values, shown) => {
    const { id: savedId, steps } = await saveTodo({ shown, caseId }, values);
    if (shown && !steps) return;
    // The screen that the form returns to may not show it.
    const name = await nameRecord(savedId);
    const message = values.date ? t`Due ${{ date: formats.date(values.date) }}: ${name}` : t`To-do added: ${name}`;
    if (steps) offerUndo(message, steps);
    else toast(message);
  };

  return (
    <RecordForm entity="todo" id={id} schema={schema} initial={{ description: '', done: false }} onSave={save}>
      {(shown) => (
        <>
          <CaseTitle caseId={shown?.caseId ?? caseId} />
          <TextField name="description" label={t`Description`} />
          <MomentField name="date" label={t`Due date`} hint={t`A to-do needs none. With a date, it becomes a deadline.`} optional />
          <MomentField name="reviewOn" label={t`Review on`} hint={t`It comes back on the Agenda that day, and is never overdue.`} optional />
          {shown && <ToggleField name="done" label={t`Done`} />}
          {shown && <HistorySection item={shown} />}
          {shown && <Corrections record={shown} />}
          {shown && <DeleteButton record={shown} />}
        </>
      )}
    </RecordForm>
  );
};

export default TodoForm;
