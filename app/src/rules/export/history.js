// The table of History: a row for each value that a line changed, or one for a line that changed none.
import { t } from '@lingui/core/macro';
import { describeEntity } from '../entities';
import { linesOf } from '../history/lines';
import { describeLine, idsNamedIn } from '../history/words';
import { caseColumns, nameOf, PLAIN_FORMATS, writeInstant } from './columns';

export const historyColumns = () => [
  ...caseColumns().map(({ heading, read }) => ({ heading, read: ({ item }, names) => read(item, names) })),
  { heading: t`Kind of item`, read: ({ item }) => describeEntity(item.entity).name() },
  { heading: t`Item`, read: ({ item }) => nameOf(item).title },
  { heading: t`When`, type: 'instant', read: ({ at }) => writeInstant(at) },
  { heading: t`Device`, read: ({ device }) => device ?? undefined },
  { heading: t`What`, read: ({ headline }) => headline },
  { heading: t`Field`, read: ({ label }) => label },
  { heading: t({ message: 'Before', context: 'the old value' }), read: ({ struck }) => struck?.join('; ') },
  { heading: t({ message: 'After', context: 'the new value' }), read: ({ value }) => value },
  { heading: t`Planner ID`, read: ({ item }) => item.id },
];

export const historyRowsOf = (slot, names) =>
  linesOf(slot).flatMap((line) => {
    const related = Object.fromEntries(idsNamedIn(line).map((id) => [id, names.get(id)]));
    const { headline, changes } = describeLine(line, { formats: PLAIN_FORMATS, related });
    return (changes.length ? changes : [{}]).map((change) => ({ item: slot.stored, at: line.at, device: line.device, headline, ...change }));
  });
