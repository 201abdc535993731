import { ACCOUNT_SETTING } from '../../cloud/session';
import { readSetting } from '../../platform/settings';
import { readPosition } from '../position';

/** When this device last had all that its account holds, in ms. Null with no account, and before the first complete sync. */
export const lastSyncedAt = async (db) => ((await readSetting(ACCOUNT_SETTING)) ? (await readPosition(db)).syncedAt : null);
