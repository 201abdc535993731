import sortBy from 'lodash/sortBy';
import { describeEntity } from '../../rules/entities';
import { deviceRecordId } from '../../rules/entities/device';
import { useFormats } from '../../state/core/locale';
import Conflict from './Conflict';
import ContestedDelete from './ContestedDelete';
import MatterCard from './MatterCard';

const Dispute = ({ record, related, ownIds }) => {
  const formats = useFormats();
  const { dateField } = describeEntity(record.entity);
  const fields = sortBy(Object.keys(record.conflicts ?? {}), (field) => field !== dateField);
  const originOf = ({ by, at }) => {
    const device = ownIds.includes(by) ? 'this device' : (related[deviceRecordId(by)]?.name ?? 'another device');
    return `on ${device}, ${formats.instant(at)}`;
  };
  return (
    <MatterCard record={record} related={related}>
      {record.contested && <ContestedDelete record={record} origin={originOf(record.contested)} />}
      {fields.map((field) => (
        <Conflict key={field} record={record} field={field} related={related} originOf={originOf} />
      ))}
    </MatterCard>
  );
};

export default Dispute;
