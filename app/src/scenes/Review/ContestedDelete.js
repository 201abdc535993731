import Button from '../../components/controls/Button';
import { describeEntity } from '../../rules/entities';
import { titleOf } from '../../rules/words/fieldWords';
import { deleteContested, keepContested } from '../../state/review';
import { useAsk } from '../../state/ui/feedback';
import Asked from './Asked';

const DELETE = [{ label: 'Delete', value: true, kind: 'danger' }];

const ContestedDelete = ({ record, origin }) => {
  const ask = useAsk();
  const { label } = describeEntity(record.entity);
  const remove = async () => {
    const message = 'The changes made meanwhile go with it. It waits in Recently deleted for 90 days.';
    if (await ask({ title: `Delete this ${label}?`, message, choices: DELETE })) await deleteContested(record);
  };
  return (
    <Asked about="Deleted, and changed meanwhile" message={`Deleted ${origin}, while this ${label} was being worked on elsewhere.`}>
      <Button compact label="Keep" name={`Keep ${titleOf(record)}`} onPress={() => keepContested(record)} />
      {!record.postponedToId && <Button compact kind="danger" label="Delete" name={`Delete ${titleOf(record)}`} onPress={remove} />}
    </Asked>
  );
};

export default ContestedDelete;
