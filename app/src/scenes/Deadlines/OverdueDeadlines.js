import differenceBy from 'lodash/differenceBy';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import Stack from '../../components/layout/Stack';
import ItemRow from '../../components/records/ItemRow';
import { useToday } from '../../state/core/today';
import { useOverdue } from '../../state/deadlines';

const FOLDED = 2;
const STEP = 25;

/** Heads every Day view. `except` is that day's own listings, which are listed right under these. */
const OverdueDeadlines = ({ except }) => {
  const [limit, setLimit] = useState(FOLDED);
  const { listings, count } = useOverdue({ today: useToday(), limit }) ?? {};
  if (!count) return null;
  const hidden = count - listings.length;
  return (
    <Stack role="group" aria-label="Overdue deadlines">
      {differenceBy(listings, except, 'item.id').map((listing) => (
        <ItemRow key={listing.item.id} {...listing} />
      ))}
      {hidden > 0 && (
        <Button
          compact
          kind="danger"
          icon="chevron-down"
          label={`${hidden.toLocaleString('en')} more overdue`}
          onPress={() => setLimit(limit + STEP)}
        />
      )}
      {listings.length > FOLDED && <Button compact kind="plain" icon="chevron-up" label="Show fewer" onPress={() => setLimit(FOLDED)} />}
    </Stack>
  );
};

export default OverdueDeadlines;
