import fc from 'fast-check';
import PostalMime from 'postal-mime';
import { checkMail, oneLine, plainFileName } from '../../../rules/sheet/outgoing';
import { writeDraft } from './mailDraft';

// mimetext's CommonJS build asks for this helper as an ES module.
jest.mock('@babel/runtime-corejs3/helpers/esm/defineProperty', () => require('@babel/runtime-corejs3/helpers/defineProperty'));

const draftOf = (message) => writeDraft(checkMail({ subject: 'Sheet', text: 'Text', html: '<p>HTML</p>', ...message }));
const lines = (text) => text.replace(/\r\n/g, '\n').trimEnd();

test('a draft has its recipients, both bodies and its attachment, and is marked unsent', async () => {
  const attachments = [{ name: 'Réunion "1".ics', type: 'text/calendar', text: 'BEGIN:VCALENDAR\r\nSUMMARY:Zoë\r\nEND:VCALENDAR' }];
  const mail = await PostalMime.parse(draftOf({ to: ['clerk@example.com', "o'neil@example.org"], attachments }));
  expect(mail.to.map(({ address }) => address)).toEqual(['clerk@example.com', "o'neil@example.org"]);
  expect([lines(mail.text), lines(mail.html)]).toEqual(['Text', '<p>HTML</p>']);
  expect(mail.headers).toContainEqual(expect.objectContaining({ key: 'x-unsent', value: '1' }));
  expect(mail.attachments).toMatchObject([{ filename: 'Reunion-1.ics', mimeType: 'text/calendar' }]);
  expect(Buffer.from(mail.attachments[0].content).toString()).toContain('SUMMARY:Zoë');
});

test('any subject and body come back as they were, on short ASCII lines, and add no header', async () => {
  const tricky = fc.constantFrom('\r\nBcc: x@example.com\r\n\r\n', '=?utf-8?B?eA==?=', 'Müller ⚖️ 山田 '.repeat(40), '"<b>', '\n--\n.\n');
  const anyText = fc.array(fc.oneof(tricky, fc.string({ unit: 'grapheme' })), { maxLength: 4 }).map((parts) => `a${parts.join('')}z`);
  await fc.assert(
    fc.asyncProperty(anyText, anyText, async (subject, text) => {
      const draft = draftOf({ subject, text });
      const mail = await PostalMime.parse(draft);
      expect(mail.subject).toBe(oneLine(subject));
      expect(lines(mail.text)).toBe(lines(text));
      expect(mail.headers.map(({ key }) => key).sort()).toEqual(['content-type', 'date', 'mime-version', 'subject', 'x-unsent']);
      expect(draft.split('\r\n').filter((line) => !/^[ -~]{0,76}$/.test(line))).toEqual([]);
    }),
    { seed: 11, numRuns: 60 }
  );
});

test.each([
  'a@example.com\r\nBcc: b@example.com',
  '"<b>"@example.com',
  'a@example.com, b@example.com',
  'a@example.com, B <b@example.com>',
  'clerk@example..com',
  '',
])('the recipient %j is refused', (address) => {
  expect(() => draftOf({ to: [address] })).toThrow('is not an e-mail address');
});

test.each([
  ['Daily sheet 2031-03-18.pdf', 'Daily-sheet-2031-03-18.pdf'],
  ['../../Roe/Doe.ics', 'Roe-Doe.ics'],
  ['山田.ics', 'file.ics'],
  [`Statement 2031-03-18 ${'x'.repeat(200)}.eml`, `Statement-2031-03-18-${'x'.repeat(39)}.eml`],
])('the file name %j becomes %j', (name, plain) => expect(plainFileName(name)).toBe(plain));
