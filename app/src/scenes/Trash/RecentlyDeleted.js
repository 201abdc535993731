import { select, t } from '@lingui/core/macro';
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

const FIRST_ROWS = 30;

const titleOf = (record) => describeEntity(record.entity).title(record);

const describeReturn = (entity, name) =>
  select(entity, {
    case: `Case brought back: ${name}`,
    hearing: `Hearing brought back: ${name}`,
    meeting: `Meeting brought back: ${name}`,
    deadline: `Deadline brought back: ${name}`,
    personalEntry: `Personal entry brought back: ${name}`,
    todo: `To-do brought back: ${name}`,
    note: `Note brought back: ${name}`,
    attachment: `Document brought back: ${name}`,
    contact: `Contact brought back: ${name}`,
    ledgerEntry: `Ledger entry brought back: ${name}`,
    closedDay: `Closed day brought back: ${name}`,
    deadlineSet: `Deadline set brought back: ${name}`,
    other: `Brought back: ${name}`,
  });

const DeletedRow = ({ record, parent }) => {
  const formats = useFormats();
  const toast = useToast();
  const label = describeEntity(record.entity).name();
  const bringBack = async () => {
    await undeleteRecord(record.id);
    toast(describeReturn(record.entity, await nameRecord(record.id)));
  };
  return (
    <Row
      icon={KINDS[record.entity]?.icon}
      title={titleOf(record) || label}
      subtitle={joinParts(label, record.date && formats.moment(record), parent && titleOf(parent))}
      detail={t`Deleted ${{ when: formats.instant(record.deletedAt) }}`}
      footer={<Button compact icon="delete-restore" label={t`Bring back`} name={t`Bring back ${{ title: titleOf(record) }}`} onPress={bringBack} />}
    />
  );
};

const RecentlyDeleted = () => {
  const [limit, showMore] = useLimit(FIRST_ROWS);
  const deleted = useDeleted(limit);
  return (
    <Screen title={t`Recently deleted`} scroll={false}>
      <List
        data={deleted}
        keyOf={({ record }) => record.id}
        renderRow={(row) => <DeletedRow {...row} />}
        onMore={deleted?.length === limit ? showMore : undefined}
        empty={
          <Empty
            icon="delete-outline"
            title={t`Nothing deleted`}
            message={t`Whatever you delete waits here for 90 days. A case comes back with all that went with it.`}
          />
        }
      />
    </Screen>
  );
};

RecentlyDeleted.readAhead = () => useDeleted.readAhead(FIRST_ROWS);

export default RecentlyDeleted;
