import chunk from 'lodash/chunk';
import { createMimeMessage } from 'mimetext/browser';
import { mediaTypeOf } from '../../../rules/calendar/mediaType';
import { plainFileName } from '../../../rules/sheet/outgoing';

// Of up to four bytes each, so that the subject's lines stay within the 76 characters of RFC 2047.
const CHARACTERS_A_WORD = 9;

/** A checked message as the text of an .eml file that mail programs open unsent. */
export const writeDraft = ({ to, subject, html, text, attachments }) => {
  const draft = createMimeMessage();
  const header = (name) => draft.headers.fields.find((field) => field.name === name);
  // mimetext names an encoding, but neither applies it nor folds a line.
  const encoded = (content) => ({ encoding: 'base64', data: draft.toBase64(content.replace(/\r?\n/g, '\r\n')).replace(/.{76}(?!$)/g, '$&\r\n') });
  header('Subject').dump = (value) =>
    chunk([...value], CHARACTERS_A_WORD)
      .map((characters) => `=?utf-8?B?${draft.toBase64(characters.join(''))}?=`)
      .join('\r\n ');

  // The mail program gives these two when it sends.
  header('From').disabled = true;
  header('Message-ID').disabled = true;
  draft.setHeader('X-Unsent', '1');
  if (to.length) draft.setTo(to.map((addr) => ({ addr })));
  draft.setSubject(subject);
  draft.addMessage({ contentType: 'text/plain', ...encoded(text) });
  if (html) draft.addMessage({ contentType: 'text/html', ...encoded(html) });
  for (const file of attachments) {
    draft.addAttachment({ filename: plainFileName(file.name), contentType: `${mediaTypeOf(file)}; charset=UTF-8`, ...encoded(file.text) });
  }
  return `${draft.asRaw()}\r\n`;
};
