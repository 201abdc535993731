import Share from 'react-native-share';
import { withOutgoingFiles } from './files';
import { makePdf } from './pdf';

const open = async (options) => ({ cancelled: Boolean((await Share.open({ ...options, failOnCancel: false })).dismissedAction) });

/** What the user must be told before `sharePdf`, if anything. */
export const sharePdfHint = undefined;

/** Gives `{ copied: true }` where there is no share sheet and the text went to the clipboard. */
export const shareText = async ({ title, text }) => ({ ...(await open({ title, subject: title, message: text })), copied: false });

/** `file` is `{ name, type, text | base64 | fill }`. Gives `{ cancelled }`. */
export const shareFile = ({ title, file }) => withOutgoingFiles([file], ([{ uri, type }]) => open({ title, subject: title, url: uri, type }));

export const sharePdf = async (page) => shareFile({ title: page.name, file: await makePdf(page) });
