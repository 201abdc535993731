import { mergeCard, textsOf } from './contactCards';

const ADDRESS = { street: '1 Temple Row', city: 'Leeds', state: '', postCode: 'LS1 2AB', country: '' };
const CARD = {
  givenName: 'Ana',
  familyName: 'de la Cruz',
  phoneNumbers: [{ number: '0113 496 0001' }, { number: '0113 496 0002' }],
  emailAddresses: [{ email: 'ana@example.com' }],
  postalAddresses: [ADDRESS],
};
const CONTACT = { name: 'Ana de la Cruz', phone: '0113 496 0001', email: 'ana@example.com', address: '1 Temple Row, Leeds, LS1 2AB' };
const SEEN = { contact: CONTACT, card: textsOf(CARD) };

const merge = (inPlanner, onCard, seen = SEEN) => {
  const { changes, edits } = mergeCard({ ...CONTACT, ...inPlanner }, { ...CARD, ...onCard }, seen);
  return { changes, edits };
};
const phones = (...numbers) => ({ phoneNumbers: numbers.map((number) => ({ number })) });
const NOTHING = { changes: {}, edits: [] };

test('a new contact takes the first of each list', () => {
  expect(mergeCard({}, CARD).changes).toEqual(CONTACT);
});

test('a firm goes by its company name, and is renamed there', () => {
  const firm = { givenName: 'Roe LLP', company: 'Roe LLP' };
  const seen = { contact: { name: 'Roe LLP' }, card: textsOf(firm) };
  expect(mergeCard({ name: 'Roe & Co' }, firm, seen).edits).toEqual([{ kind: 'company', from: { company: 'Roe LLP' }, to: { company: 'Roe & Co' } }]);
});

test('different fields changed on the two sides both survive', () => {
  expect(merge({ email: 'new@example.com' }, phones('0113 496 0009', '0113 496 0002'))).toEqual({
    changes: { phone: '0113 496 0009' },
    edits: [{ kind: 'email', from: { email: 'ana@example.com' }, to: { email: 'new@example.com' } }],
  });
});

test('when both changed one field, the card keeps its entry and gains the planner’s', () => {
  expect(merge({ phone: '111' }, phones('222')).edits).toEqual([{ kind: 'phone', from: null, to: { number: '111' } }]);
  expect(merge({ name: 'Ana Roe' }, { familyName: 'Smith' })).toEqual(NOTHING);
});

test('the same change on both sides, or a reordered list, writes nothing', () => {
  expect(merge({ phone: '(111) 22' }, phones('11122'))).toEqual(NOTHING);
  expect(merge({}, phones('0113 496 0002', '0113 496 0001'))).toEqual(NOTHING);
});

test('clearing a number removes that one alone, and the other does not take its place', () => {
  expect(merge({ phone: undefined }, {}).edits).toEqual([{ kind: 'phone', from: { number: '0113 496 0001' }, to: null }]);
  const after = phones('0113 496 0002');
  expect(merge({ phone: undefined }, after, { contact: { ...CONTACT, phone: '' }, card: textsOf({ ...CARD, ...after }) })).toEqual(NOTHING);
});

test('a number that the planner never showed is not replaced', () => {
  const seen = { ...SEEN, contact: { ...CONTACT, phone: '555' } };
  expect(merge({ phone: '556' }, {}, seen).edits).toEqual([{ kind: 'phone', from: null, to: { number: '556' } }]);
});

test('a name and an address keep the parts that did not change', () => {
  expect(merge({ name: 'Ana María de la Cruz', address: '2 Park Square, Leeds, LS1 2AB' }, {}).edits).toEqual([
    { kind: 'name', from: {}, to: { givenName: 'Ana María', middleName: '', familyName: 'de la Cruz' } },
    { kind: 'address', from: ADDRESS, to: { ...ADDRESS, street: '2 Park Square' } },
  ]);
});

test.each(['Flat 2, 9 Hill St, York', 'Leeds, LS1 2AB', '1 Temple Row, York, LS1 2AB', 'LS1 2AB'])(
  'the address "%s" reads back as typed',
  (address) => {
    const [{ to }] = merge({ address }, {}).edits;
    expect(textsOf({ postalAddresses: [to] }).address).toEqual([address]);
  }
);

test('a value that the planner would refuse stays on the card alone', () => {
  expect(merge({}, { givenName: '', familyName: '', emailAddresses: [{ email: 'ask Ana' }] })).toEqual(NOTHING);
});
