import { composeMail } from '../services/platform/outgoing/mail';
import { useToast } from './ui/feedback';

/**
 * `composeMail`, followed by what the user can do when no composer opened. `onHandedOver()` runs unless the user gives it up.
 * Gives whether a mail program has the message.
 */
export const useComposeMail = () => {
  const toast = useToast();
  return async (message, onHandedOver) => {
    const { share, copy, cancelled } = await composeMail(message);
    const shareInstead = async () => (await share()).cancelled || onHandedOver?.();
    if (share) {
      toast('No mail account configured', { label: 'Share', onPress: shareInstead });
      return false;
    }
    if (!cancelled) await onHandedOver?.();
    if (copy) {
      toast('Draft downloaded. Open it in your mail program.', {
        label: 'Copy for webmail',
        onPress: () => copy().then(() => toast('Copied. Paste it into a new message.')),
      });
    }
    return !cancelled;
  };
};
