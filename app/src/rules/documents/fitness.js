import { describeEntity } from '../entities';
import { toRecord, valuesOfField } from './record';

/** Whether a slot's well-formed document holds what no record can, such as a hearing without a date, as a winner or as a rival. */
export const breaksRules = (slot) => {
  const record = toRecord(slot);
  const { schema, parentKey } = describeEntity(record.entity);
  const rivals = Object.entries(record.conflicts ?? {}).flatMap(([field, edits]) =>
    edits.map(({ value }) => valuesOfField(record.entity, field, value))
  );
  const isPlaced = [record.entity, record[parentKey] ?? ''].every((name) => typeof name === 'string');
  return !isPlaced || [{}, ...rivals].some((rival) => !schema.safeParse({ ...record, ...rival }).success);
};
