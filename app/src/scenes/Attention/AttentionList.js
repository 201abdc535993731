import Button from '../../components/controls/Button';
import { useAttentionList } from '../../state/attention';
import { useLimit } from '../../state/core/records';
import { useToday } from '../../state/core/today';
import AttentionRow from './AttentionRow';

const AttentionList = ({ list, putOff }) => {
  const [limit, showMore] = useLimit(5, 25);
  const rows = useAttentionList({ list, putOff, today: useToday(), limit: limit + 1 }) ?? [];
  return (
    <>
      {rows.slice(0, limit).map((row) => (
        <AttentionRow key={row.record.id} {...row} putOff={putOff} />
      ))}
      {rows.length > limit && <Button kind="plain" label="Show more" onPress={showMore} />}
    </>
  );
};

export default AttentionList;
