import { text } from './fields';

export const deviceRecordId = (deviceId) => `device-${deviceId}`;

/** Names the device behind an edit, for the others to show. */
export default { label: 'device', fields: { name: text() }, quiet: ['name'], title: (record) => record.name };
