import { checkMail, plainFileName } from '../../../rules/sheet/outgoing';
import { saveFile } from '../files';

const copy = ({ html, text }) =>
  navigator.clipboard.write([
    new ClipboardItem({
      'text/plain': new Blob([text], { type: 'text/plain' }),
      ...(html && { 'text/html': new Blob([html], { type: 'text/html' }) }),
    }),
  ]);

/** Downloads a draft for a desktop mail program, and gives `{ copy }` for webmail. A browser cannot make the PDF of `page`. */
export const composeMail = async (unchecked) => {
  const message = checkMail(unchecked);
  const { writeDraft } = await import('./mailDraft');
  await saveFile({
    name: plainFileName(`${message.page?.name ?? message.subject}.eml`),
    type: 'message/rfc822',
    bytes: new TextEncoder().encode(writeDraft(message)),
  });
  return { copy: () => copy(message) };
};
