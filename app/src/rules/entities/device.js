import { plural, t } from '@lingui/core/macro';
import { deviceOf } from '../documents/editors';
import { text } from './fields';

export const deviceRecordId = (editor) => `device-${deviceOf(editor)}`;

/** Names the device behind an edit, for the others to show. */
export default {
  name: () => t`Device`,
  counted: (count) => plural(count, { one: '# device', other: '# devices' }),
  fields: { name: text() },
  quiet: ['name'],
  title: (record) => record.name,
};
