// The items of the planner's own export, with what joins them to each other.
import omit from 'lodash/omit';

/** The item that an occurrence was exported from, unless another program has moved it since. */
export const ownItemOf = ({ event: { own }, date, time }) => (own?.values.date === date && own.values.time === time ? own : undefined);

/** A record as `writeImport` takes it, once `relink` has seen it. */
export const fromOwnItem = ({ entity, values }, { uid, key, legalCase }) => ({
  entity,
  name: `#${uid}`,
  parentId: legalCase?.id,
  values: { ...values, importedAs: [key] },
});

/** `nameOf(exportedId)` gives what that item is called here. A link to one that is not here is dropped, and a count keeps its start. */
export const relink = (record, nameOf) => {
  const { previousId, afterId, seriesId, ...values } = record.values;
  const links = {
    previousId: nameOf(previousId),
    afterId: nameOf(afterId),
    'count.fromId': nameOf(values.count?.fromId),
    seriesId: seriesId && `#series ${seriesId}`,
  };
  if (values.count?.fromId && !links['count.fromId'])
    values.count = values.working && { ...omit(values.count, 'fromId'), from: 'date', start: values.working.start };
  return { ...record, values, links: Object.fromEntries(Object.entries(links).filter(([, name]) => name)) };
};
