import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import header, { HEADER_ID } from '../../rules/entities/header';
import { readSetting, writeSetting } from '../platform/settings';
import { getRecord, saveTheOnly } from './records';

export const HEADER_SETTING = 'header';

/** `shown` is the header that the form opened on, or null when there was none. */
export const saveHeader = (draft, shown, values) => saveTheOnly(draft, { id: HEADER_ID, entity: 'header', shown }, values);

/** Copies the record to AsyncStorage. The transaction keeps copies in order, and an unfinished restore out of them. */
const mirrorHeader = (store) =>
  store.transaction(async (tx) => {
    const record = await getRecord(tx, HEADER_ID);
    const values = record && pick(record, Object.keys(header.fields));
    if (!isEqual(values, await readSetting(HEADER_SETTING))) await writeSetting(HEADER_SETTING, values);
  });

/** Keeps AsyncStorage's header equal to the record, until the function that it returns is called. */
export const followHeader = (store, onFailure) => {
  const mirror = () => mirrorHeader(store).catch(onFailure);
  mirror();
  return store.subscribe(({ topics }) => topics.has('header') && mirror());
};
