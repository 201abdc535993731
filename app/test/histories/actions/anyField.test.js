import { ENTITIES } from '../../../src/rules/entities';
import { freeFieldsOf, valuesFor } from './anyField';

const TYPED = { text: 'text-1', date: '2027-06-01', number: 5, id: '00000000-0000-4000-8000-000000000001' };

test.each([...ENTITIES.keys()])('the histories have a value for each field of a %s that has no action of its own', (entity) => {
  expect(freeFieldsOf(entity).filter((name) => !valuesFor(entity, name, TYPED).length)).toEqual([]);
});
