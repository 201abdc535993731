import { t } from '@lingui/core/macro';
import { Platform } from 'react-native';
import Mailer from 'react-native-mail';
import { mediaTypeOf } from '../../../rules/calendar/mediaType';
import { Refusal } from '../../../rules/refusal';
import { checkMail } from '../../../rules/sheet/outgoing';
import { withOutgoingFiles } from './files';
import { makePdf } from './pdf';
import { shareFile, shareText } from './share';

// Android reports a failure at once, and a success never.
const ANDROID_FAILS_WITHIN_MS = 1500;

class NoMailAccount extends Error {}

/** Gives 'sent', 'saved' or 'cancelled' where the system tells. */
const openComposer = (options) =>
  new Promise((resolve, reject) => {
    const timer = Platform.OS === 'android' ? setTimeout(resolve, ANDROID_FAILS_WITHIN_MS) : undefined;
    Mailer.mail(options, (error, event) => {
      clearTimeout(timer);
      if (!error) resolve(event);
      else reject(error === 'not_available' ? new NoMailAccount() : new Refusal(t`The mail app could not take the message (${error}). Try again.`));
    });
  });

/**
 * Opens the composer on `{ to, subject, html?, text, attachments?, page? }`. An attachment is `{ name, type, text }`, with the
 * `method` of a calendar file, and `page` (as for `printHtml`) is attached as a PDF. Gives `{ cancelled, sent }`, or with no mail account
 * `{ share }`, which sends the same by another app and gives `{ cancelled }` in its turn.
 */
export const composeMail = async (message) => {
  const { to, subject, html, text, attachments, page } = checkMail(message);
  const files = page ? [await makePdf(page), ...attachments] : attachments;
  try {
    const outcome = await withOutgoingFiles(files, (placed) =>
      openComposer({
        recipients: to,
        subject,
        body: html ?? text,
        isHTML: Boolean(html),
        attachments: placed.map(({ path, name }, index) => ({ path, name, mimeType: mediaTypeOf(files[index]) })),
      })
    );
    return { cancelled: outcome === 'cancelled', sent: outcome === 'sent' };
  } catch (error) {
    if (!(error instanceof NoMailAccount)) throw error;
    return { share: () => (files.length ? shareFile({ title: subject, file: files[0] }) : shareText({ title: subject, text })) };
  }
};
