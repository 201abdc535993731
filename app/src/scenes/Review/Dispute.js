import Button from '../../components/controls/Button';
import { deviceOf } from '../../rules/documents/editors';
import { describeEntity } from '../../rules/entities';
import { deviceRecordId } from '../../rules/entities/device';
import { describeContestedAnswers, questionsOf } from '../../rules/review';
import { titleOf } from '../../rules/words/fieldWords';
import { useFormats } from '../../state/core/locale';
import { nameRecord } from '../../state/core/records';
import { deleteContested, keepContested } from '../../state/review';
import { useAsk } from '../../state/ui/feedback';
import Asked from './Asked';
import Conflict from './Conflict';
import MatterCard from './MatterCard';

const DELETE = [{ label: 'Delete', value: true, kind: 'danger' }];

const ContestedDelete = ({ record, origin }) => {
  const ask = useAsk();
  const { label } = describeEntity(record.entity);
  const answers = describeContestedAnswers(record, useFormats());
  const remove = async () => {
    const message = `${await nameRecord(record.id)}\n\n${answers.remove} It waits in Recently deleted for 90 days.`;
    if (await ask({ title: `Delete this ${label}?`, message, choices: DELETE })) await deleteContested(record);
  };
  return (
    <Asked
      about="Deleted, and changed meanwhile"
      message={`Deleted ${origin}, while this ${label} was being worked on elsewhere.\n\n${answers.keep}\n${answers.remove}`}>
      <Button compact label="Keep" name={`Keep ${titleOf(record)}`} onPress={() => keepContested(record)} />
      <Button compact kind="danger" label="Delete" name={`Delete ${titleOf(record)}`} onPress={remove} />
    </Asked>
  );
};

const Dispute = ({ record, related, deviceId }) => {
  const formats = useFormats();
  const { fields, contested } = questionsOf(record);
  const originOf = ({ by, at }) => {
    const device = deviceOf(by) === deviceId ? 'this device' : (related[deviceRecordId(by)]?.name ?? 'another device');
    return `on ${device}, ${formats.instant(at)}`;
  };
  return (
    <MatterCard record={record} related={related}>
      {contested && <ContestedDelete record={record} origin={originOf(contested)} />}
      {fields.map((field) => (
        <Conflict key={field} record={record} field={field} related={related} originOf={originOf} />
      ))}
    </MatterCard>
  );
};

export default Dispute;
