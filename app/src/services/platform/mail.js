import { Platform } from 'react-native';
import Mailer from 'react-native-mail';
import { Refusal } from '../../rules/refusal';
import { checkMail } from '../../rules/sheet/outgoing';
import { withOutgoingFiles } from './outgoingFiles';
import { makePdf } from './pdf';
import { shareFile, shareText } from './share';

// Android reports a failure at once, and a success never.
const ANDROID_FAILS_WITHIN_MS = 1500;

class NoMailAccount extends Error {}

const openComposer = (options) =>
  new Promise((resolve, reject) => {
    const timer = Platform.OS === 'android' ? setTimeout(resolve, ANDROID_FAILS_WITHIN_MS) : undefined;
    Mailer.mail(options, (error) => {
      clearTimeout(timer);
      if (!error) resolve();
      else reject(error === 'not_available' ? new NoMailAccount() : new Refusal(`The mail app could not take the message (${error}). Try again.`));
    });
  });

/**
 * Opens the composer on `{ to, subject, html?, text, attachments?, page? }`. An attachment is `{ name, type, text }`, and `page`
 * (as for `printHtml`) is attached as a PDF. With no mail account it gives `{ share }`, which sends the same by another app.
 */
export const composeMail = async (message) => {
  const { to, subject, html, text, attachments, page } = checkMail(message);
  const files = page ? [await makePdf(page), ...attachments] : attachments;
  try {
    await withOutgoingFiles(files, (placed) =>
      openComposer({
        recipients: to,
        subject,
        body: html ?? text,
        isHTML: Boolean(html),
        attachments: placed.map(({ path, name, type }) => ({ path, name, mimeType: type })),
      })
    );
    return {};
  } catch (error) {
    if (!(error instanceof NoMailAccount)) throw error;
    return { share: () => (files.length ? shareFile({ title: subject, file: files[0] }) : shareText({ title: subject, text })) };
  }
};
