import { plural, t } from '@lingui/core/macro';
import { z } from 'zod';
import { PERIOD_FIELDS } from '../deadlines/period';
import { describeWithService } from '../deadlines/words/lengths';
import { withLabel } from '../words/phrases';
import { fold } from '../words/text';
import { flag, LIMITS, requiredText, text } from './fields';

export const MOST_LINES = 50;

export const lineDescription = requiredText(() => t`Enter a description.`, LIMITS.paragraph);

// A line counts from the day that the set is applied to, from the line whose `key` is its `fromKey`, or from a `trigger` of its own.
const line = z.object({
  key: z.int(),
  description: lineDescription,
  ...PERIOD_FIELDS,
  critical: flag,
  fromKey: z.int().optional(),
  trigger: z.string().optional(),
});

export const describeLine = (each, lines) => {
  const name = lines.find(({ key }) => key === each.fromKey)?.description ?? each.trigger;
  return describeWithService(each, name ? { name } : { from: 'start' });
};

export default {
  name: () => t`Deadline set`,
  counted: (count) => plural(count, { one: '# deadline set', other: '# deadline sets' }),
  fields: {
    name: requiredText(() => t`Enter a name.`),
    // What its start is, such as "Trial".
    trigger: text(),
    lines: z
      .array(line)
      .min(1, { error: () => t`Add at least one deadline.` })
      .max(MOST_LINES, { error: () => t`A set holds up to ${MOST_LINES} deadlines.` }),
  },
  title: (record) => record.name,
  status: () => 'kept',
  sortKey: (record) => fold(record.name),
  words: () => ({
    lines: { label: t`Deadlines`, write: ({ lines }) => lines.map((each) => withLabel(each.description, describeLine(each, lines))).join('\n') },
  }),
};
