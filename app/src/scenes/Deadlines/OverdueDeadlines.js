import { plural, t } from '@lingui/core/macro';
import differenceBy from 'lodash/differenceBy';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import { Lines } from '../../components/layout/Line';
import OverdueLine from '../../components/records/OverdueLine';
import { useToday } from '../../state/core/today';
import { useOverdue } from '../../state/deadlines';

const FOLDED = 3;
const STEP = 25;

export const useHasOverdue = () => useOverdue({ today: useToday(), limit: FOLDED })?.count > 0;

/**
 * Heads every Day view with as many lines as there is `room` for, and every critical one. `except` is that day's own listings, which
 * are listed right under these.
 */
const OverdueDeadlines = ({ except, room = FOLDED }) => {
  const [more, setMore] = useState(0);
  const { listings = [], count = 0 } = useOverdue({ today: useToday(), limit: room + more }) ?? {};
  const shown = differenceBy(listings, except, 'item.id');
  const hidden = count - listings.length;
  if (!shown.length && !hidden) return null;
  return (
    <Lines tone="danger" role="group" aria-label={t`Overdue deadlines`}>
      {shown.map((listing) => (
        <OverdueLine key={listing.item.id} {...listing} />
      ))}
      {hidden > 0 && (
        <Button
          compact
          kind="danger"
          icon="chevron-down"
          label={plural(hidden, { one: '# more overdue', other: '# more overdue' })}
          onPress={() => setMore(more + STEP)}
        />
      )}
      {more > 0 && listings.length > room && <Button compact kind="danger" icon="chevron-up" label={t`Show fewer`} onPress={() => setMore(0)} />}
    </Lines>
  );
};

export const readOverdueAhead = (today) => useOverdue.readAhead({ today, limit: FOLDED });

export default OverdueDeadlines;
