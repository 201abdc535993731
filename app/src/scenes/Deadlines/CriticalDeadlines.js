import { t } from '@lingui/core/macro';
import Stack from '../../components/layout/Stack';
import ItemRow from '../../components/records/ItemRow';

/** A day's own critical deadlines. They head it as cards, where no fold, filter or court list can hide them. */
const CriticalDeadlines = ({ listings }) =>
  listings.length > 0 && (
    <Stack role="group" aria-label={t`Critical deadlines`}>
      {listings.map((listing) => (
        <ItemRow key={listing.item.id} {...listing} inDay />
      ))}
    </Stack>
  );

export default CriticalDeadlines;
