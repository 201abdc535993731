import { t } from '@lingui/core/macro';
import { useGo } from '../../state/core/navigation';
import Button from '../controls/Button';
import Empty from '../Empty';
import Screen from '../layout/Screen';
import { KINDS } from './kinds';

const Merged = ({ record }) => {
  const go = useGo();
  return (
    <Screen>
      <Empty icon="call-merge" title={t`Merged with another`} message={t`All that it held is there now.`}>
        <Button kind="primary" label={t`Open`} onPress={() => go.replace(KINDS[record.entity].screen, { id: record.mergedInto })} />
      </Empty>
    </Screen>
  );
};

/** The screen `children(record)`, once its record has loaded, or else word that the record is gone. */
const Loaded = ({ record, children }) => {
  if (record?.mergedInto) return <Merged record={record} />;
  if (record) return children(record);
  return (
    <Screen>
      {record === null && (
        <Empty icon="delete-outline" title={t`No longer in the planner`} message={t`Deleted records wait in Settings, under Recently deleted.`} />
      )}
    </Screen>
  );
};

export default Loaded;
