import upperFirst from 'lodash/upperFirst';
import Button from '../../components/controls/Button';
import Empty from '../../components/Empty';
import List from '../../components/layout/List';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import { KINDS } from '../../components/records/kinds';
import { describeEntity } from '../../rules/entities';
import { joinParts } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { nameRecord, undeleteRecord, useLimit } from '../../state/core/records';
import { useDeleted } from '../../state/trash';
import { useToast } from '../../state/ui/feedback';

const titleOf = (record) => describeEntity(record.entity).title(record);

const DeletedRow = ({ record, parent }) => {
  const formats = useFormats();
  const toast = useToast();
  const label = upperFirst(describeEntity(record.entity).label);
  const bringBack = async () => {
    await undeleteRecord(record.id);
    toast(`${label} brought back: ${await nameRecord(record.id)}`);
  };
  return (
    <Row
      icon={KINDS[record.entity]?.icon}
      title={titleOf(record) || label}
      subtitle={joinParts(label, record.date && formats.moment(record), parent && titleOf(parent))}
      detail={`Deleted ${formats.instant(record.deletedAt)}`}
      footer={<Button compact icon="delete-restore" label="Bring back" name={`Bring back ${titleOf(record)}`} onPress={bringBack} />}
    />
  );
};

const RecentlyDeleted = () => {
  const [limit, showMore] = useLimit(30);
  const deleted = useDeleted(limit);
  return (
    <Screen title="Recently deleted" scroll={false}>
      <List
        data={deleted}
        keyOf={({ record }) => record.id}
        renderRow={(row) => <DeletedRow {...row} />}
        onMore={deleted?.length === limit ? showMore : undefined}
        empty={
          <Empty
            icon="delete-outline"
            title="Nothing deleted"
            message="Whatever you delete waits here for 90 days. A case comes back with all that went with it."
          />
        }
      />
    </Screen>
  );
};

export default RecentlyDeleted;
