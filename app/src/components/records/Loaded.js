import Empty from '../Empty';
import Screen from '../layout/Screen';

/** The screen `children(record)`, once its record has loaded, or else word that the record is gone. */
const Loaded = ({ record, children }) => {
  if (record) return children(record);
  return (
    <Screen>
      {record === null && (
        <Empty icon="delete-outline" title="No longer in the planner" message="Deleted records wait in Settings, under Recently deleted." />
      )}
    </Screen>
  );
};

export default Loaded;
