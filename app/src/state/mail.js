import { composeMail } from '../services/platform/outgoing/mail';
import { useAsk, useToast } from './ui/feedback';

const DOWNLOADED = 'Draft downloaded. Open it in your mail program.';
const COPIED = 'Copied. Paste it into a new message.';
const COPY = 'Copy for webmail';

/**
 * `composeMail`, followed by what the user can do when no composer opened. Gives whether a mail program has the message.
 * `onSent()` runs once it has gone. Only iOS tells that, so elsewhere the user is asked.
 */
export const useComposeMail = () => {
  const ask = useAsk();
  const toast = useToast();
  return async (message, onSent) => {
    const { share, copy, cancelled, sent } = await composeMail(message);

    const askIfSent = async (advice) => {
      const answer = await ask({
        title: 'Did you send it?',
        message: [message.subject, advice].filter(Boolean).join('\n\n'),
        choices: [{ label: 'Yes, it was sent', value: 'sent', kind: 'primary' }, ...(copy ? [{ label: COPY, value: 'copy' }] : [])],
        closeLabel: 'Not sent',
      });
      if (answer === 'sent') await onSent();
      if (answer === 'copy') await copy().then(() => askIfSent(COPIED));
    };

    if (share) {
      toast('No mail account configured', { label: 'Share', onPress: async () => !(await share()).cancelled && onSent && askIfSent() });
      return false;
    }
    if (cancelled) return false;
    if (onSent) await (sent ? onSent() : askIfSent(copy && DOWNLOADED));
    else if (copy) toast(DOWNLOADED, { label: COPY, onPress: () => copy().then(() => toast(COPIED)) });
    return true;
  };
};
