// The table of History: a row for each value that a line changed, or one for a line that changed none.
import upperFirst from 'lodash/upperFirst';
import { describeEntity } from '../entities';
import { linesOf } from '../history/lines';
import { describeLine, idsNamedIn } from '../history/words';
import { CASE, nameOf, PLAIN_FORMATS, writeInstant } from './columns';

export const HISTORY_COLUMNS = [
  ...CASE.map(({ heading, read }) => ({ heading, read: ({ item }, names) => read(item, names) })),
  { heading: 'Kind of item', read: ({ item }) => upperFirst(describeEntity(item.entity).label) },
  { heading: 'Item', read: ({ item }) => nameOf(item).title },
  { heading: 'When', type: 'instant', read: ({ at }) => writeInstant(at) },
  { heading: 'Device', read: ({ device }) => device ?? undefined },
  { heading: 'What', read: ({ headline }) => headline },
  { heading: 'Field', read: ({ label }) => label },
  { heading: 'Before', read: ({ struck }) => struck?.join('; ') },
  { heading: 'After', read: ({ value }) => value },
  { heading: 'Planner ID', read: ({ item }) => item.id },
];

export const historyRowsOf = (slot, names) =>
  linesOf(slot).flatMap((line) => {
    const related = Object.fromEntries(idsNamedIn(line).map((id) => [id, names.get(id)]));
    const { headline, changes } = describeLine(line, { formats: PLAIN_FORMATS, related });
    return (changes.length ? changes : [{}]).map((change) => ({ item: slot.stored, at: line.at, device: line.device, headline, ...change }));
  });
