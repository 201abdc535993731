// The composer. iOS answers when it closes, and skips an attachment with no type. Android flattens HTML, and never answers a success.
import { convert } from 'html-to-text';
import { Platform } from 'react-native';
import { FileSystem } from 'react-native-file-access';

/** `composed` holds what each composer showed. `closesWith` is how the iOS user leaves it. */
export const mailApp = { composed: [], hasAccount: true, closesWith: 'sent' };

// As Android's Html.fromHtml does, this knows no tables or CSS, and shows a style block as text.
const flatten = (html) =>
  convert(html.replace(/<\/?(style|table|tr|td|th)\b[^>]*>/g, ''), {
    wordwrap: false,
    selectors: ['h1', 'h2', 'h3'].map((selector) => ({ selector, options: { uppercase: false } })).concat({ selector: 'hr', format: 'skip' }),
  });

const mail = ({ attachments = [], ...message }, callback) => {
  if (!mailApp.hasAccount) return callback('not_available');
  const isAndroid = Platform.OS === 'android';
  const taken = attachments.filter(({ type, mimeType }) => isAndroid || type || mimeType);
  const missing = taken.find(({ path }) => !FileSystem.files.has(path));
  if (missing && !isAndroid) return callback(`attachment file with path '${missing.path}' does not exist`);

  const attach = ({ path, name, mimeType }) => {
    const copy = FileSystem.files.get(path);
    // Android's mail apps read the file when they like, and go by its own name.
    return isAndroid ? { name: path.split('/').pop(), read: () => FileSystem.files.get(path) } : { name, mimeType, read: () => copy };
  };
  mailApp.composed.push({ ...message, body: isAndroid && message.isHTML ? flatten(message.body) : message.body, attachments: taken.map(attach) });
  if (isAndroid) return;
  if (mailApp.closesWith === 'failed') callback('failed');
  else callback(null, mailApp.closesWith);
};

export default { mail };
