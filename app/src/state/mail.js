import { composeMail } from '../services/platform/mail';
import { useToast } from './ui/feedback';

/** `composeMail`, followed by what the user can do when no composer opened. */
export const useComposeMail = () => {
  const toast = useToast();
  return async (message) => {
    const { share, copy } = await composeMail(message);
    if (share) toast('No mail account configured', { label: 'Share', onPress: share });
    if (copy) {
      toast('Draft downloaded. Open it in your mail program.', {
        label: 'Copy for webmail',
        onPress: () => copy().then(() => toast('Copied. Paste it into a new message.')),
      });
    }
  };
};
