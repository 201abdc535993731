import { readFileSync } from 'fs';
import { MUTATIONS } from './mutations';

test.each(Object.entries(MUTATIONS))('the rule %s stands once in today’s code', (_, { file, rule }) => {
  expect(readFileSync(`${__dirname}/../../../${file}`, 'utf8').split(rule).length - 1).toBe(1);
});
