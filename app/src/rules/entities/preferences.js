import { currency } from './fields';

/** There is one record of preferences, with the same id on every device. */
export const PREFERENCES_ID = '00000000-0000-4000-8000-000000000002';

export default { label: 'setting', fields: { currency }, title: () => 'Default currency' };
