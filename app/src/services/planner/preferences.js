import { PREFERENCES_ID } from '../../rules/entities/preferences';
import { saveTheOnly } from './records';

/** `shown` is the record of preferences, once there is one. */
export const savePreferences = (draft, shown, values) => saveTheOnly(draft, { id: PREFERENCES_ID, entity: 'preferences', shown }, values);
