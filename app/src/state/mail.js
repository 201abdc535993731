import { t } from '@lingui/core/macro';
import { composeMail } from '../services/platform/outgoing/mail';
import { useAsk, useToast } from './ui/feedback';

const downloaded = () => t`Draft downloaded. Open it in your mail program.`;
const copied = () => t`Copied. Paste it into a new message.`;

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
        title: t`Did you send it?`,
        message: [message.subject, advice].filter(Boolean).join('\n\n'),
        choices: [{ label: t`Yes, it was sent`, value: 'sent', kind: 'primary' }, ...(copy ? [{ label: t`Copy for webmail`, value: 'copy' }] : [])],
        closeLabel: t`Not sent`,
      });
      if (answer === 'sent') await onSent();
      if (answer === 'copy') await copy().then(() => askIfSent(copied()));
    };

    if (share) {
      toast(t`No mail account configured`, { label: t`Share`, onPress: async () => !(await share()).cancelled && onSent && askIfSent() });
      return false;
    }
    if (cancelled) return false;
    if (onSent) await (sent ? onSent() : askIfSent(copy && downloaded()));
    else if (copy) toast(downloaded(), { label: t`Copy for webmail`, onPress: () => copy().then(() => toast(copied())) });
    return true;
  };
};
