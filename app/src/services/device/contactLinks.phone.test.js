import { describeFailure } from '../../rules/words/failures';
import cloneDeep from 'lodash/cloneDeep';
import { contactsApp, newPhone, PLATFORMS } from '../../../test/device';
import { countRecords, getRecord } from '../planner/records';
import { readSetting } from '../platform/settings';
import { readCard } from './addressBook';
import { isLinked, linkCard, setSwitch } from './controls';
import { refreshDevice } from './refresh';

const CARD = {
  givenName: 'Ana',
  familyName: 'Cruz',
  company: 'Cruz & Partners',
  birthday: { month: 4, day: 9 },
  phoneNumbers: [
    { label: 'Portable', number: '0113 496 0001' },
    { label: 'chambers', number: '0113 496 0002' },
  ],
  emailAddresses: [{ label: 'home', email: 'ana@example.com' }],
  postalAddresses: [{ label: 'work', city: 'Leeds' }],
};

describe.each(PLATFORMS)('on %s', (platform) => {
  let phone, card, id;
  const link = async (to, options = {}) => linkCard(phone.store, await readCard(to.recordID), options);
  const contact = () => getRecord(phone.store, id);
  const comeToFront = () => refreshDevice(phone.store);

  beforeEach(async () => {
    phone = await newPhone(platform);
    card = contactsApp.add(cloneDeep(CARD));
    await setSwitch(phone.store, 'contactsSync', true);
    id = await link(card, { caseId: phone.caseId });
    await comeToFront();
  });

  test('linking imports the contact once, and writes nothing to the device', async () => {
    expect(await contact()).toMatchObject({ name: 'Ana Cruz', phone: '0113 496 0001', address: 'Leeds', caseIds: [phone.caseId] });
    expect(await link(card)).toBe(id);
    expect([(await countRecords(phone.store)).contact, contactsApp.writes]).toEqual([1, 0]);
  });

  test('changing the e-mail of a card with two numbers, a company and a birthday changes only the e-mail', async () => {
    const before = cloneDeep(card);
    await phone.edit(id, { email: 'cruz@example.org' });
    await comeToFront();
    expect(card).toEqual({ ...before, emailAddresses: [{ label: 'home', email: 'cruz@example.org' }] });
    expect(contactsApp.writes).toBe(1);
  });

  test('a change on the device comes in on the next return to the app', async () => {
    card.familyName = 'Cruz-Smith';
    card.emailAddresses = [];
    await comeToFront();
    expect([(await contact()).name, (await contact()).email, contactsApp.writes]).toEqual(['Ana Cruz-Smith', undefined, 0]);
  });

  test('linking a contact that exists fills its gaps and overwrites neither side', async () => {
    const other = contactsApp.add({ familyName: 'Roe', phoneNumbers: [{ number: '111' }], emailAddresses: [{ email: 'roe@example.com' }] });
    id = await phone.add('contact', { name: 'Mr Roe', phone: '222' });
    await expect(link(card, { contactId: id })).rejects.toThrow('already linked to Ana Cruz');
    await link(other, { contactId: id });
    await comeToFront();
    expect(await contact()).toMatchObject({ name: 'Mr Roe', phone: '222', email: 'roe@example.com' });
    expect(other).toMatchObject({ givenName: '', familyName: 'Roe', phoneNumbers: [{ number: '111' }, { number: '222' }] });
  });

  test('a card with only a family name is imported with that name once', async () => {
    id = await link(contactsApp.add({ familyName: 'Roe' }));
    expect((await contact()).name).toBe('Roe');
  });

  test('a deleted card is unlinked and the contact kept', async () => {
    contactsApp.cards = [];
    await comeToFront();
    expect([await isLinked(phone.store, id), (await contact()).phone]).toEqual([false, '0113 496 0001']);
  });

  test('deleting the contact leaves the card', async () => {
    await phone.remove(id);
    await comeToFront();
    expect(contactsApp.cards).toMatchObject([CARD]);
  });

  test('with sync off nothing moves, and it catches up when switched on', async () => {
    await setSwitch(phone.store, 'contactsSync', false);
    await phone.edit(id, { phone: '333' });
    expect(contactsApp.writes).toBe(0);
    await setSwitch(phone.store, 'contactsSync', true);
    await comeToFront();
    expect(card.phoneNumbers.map(({ number }) => number)).toEqual(['333', '0113 496 0002']);
  });

  test('an edit that the device refuses is reported, kept, and sent later', async () => {
    contactsApp.readOnly = true;
    await phone.edit(id, { name: 'Ana Roe' });
    expect(describeFailure((await readSetting('contactsSync')).failure)).toContain('does not allow changes');
    contactsApp.readOnly = false;
    await comeToFront();
    expect([card.familyName, await readSetting('contactsSync')]).toEqual(['Roe', { on: true }]);
  });

  test('a permission taken away turns the switch off and keeps the link', async () => {
    contactsApp.permission = 'denied';
    await comeToFront();
    expect([await readSetting('contactsSync'), await isLinked(phone.store, id)]).toEqual([{ on: false, reason: 'denied' }, true]);
  });

  if (platform === 'ios') {
    test('a card hidden by limited access stays linked', async () => {
      Object.assign(contactsApp, { permission: 'limited', hidden: [card.recordID] });
      await phone.edit(id, { phone: '333' });
      expect([await isLinked(phone.store, id), await readSetting('contactsSync')]).toEqual([true, { on: true }]);
      contactsApp.hidden = [];
      await comeToFront();
      expect(card.phoneNumbers[0].number).toBe('333');
    });
  }
});
