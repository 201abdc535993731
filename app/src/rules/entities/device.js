import { text } from './fields';

/** Names the device behind an edit, for the others to show. */
export default { label: 'device', fields: { name: text() }, quiet: ['name'], title: (record) => record.name };
