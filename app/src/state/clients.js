import { t } from '@lingui/core/macro';
import * as clients from '../services/papers/clients';
import { textContact } from '../services/platform/outgoing/reach';
import { shareText } from '../services/platform/outgoing/share';
import { action, queryHook, withStore } from './core/queries';
import { useComposeMail } from './mail';
import { useToast } from './ui/feedback';
import { useChooseNumber } from './ui/useChooseNumber';

/** { news, message }, as it was when the screen opened, like all that a form shows. */
export const useClientNews = queryHook(
  async (store, hearingId, locale) => {
    const news = await clients.readClientNews(store, hearingId);
    return news && { news, message: await clients.wordClientNews(store, news, { locale, recipient: news.clientContact }) };
  },
  { once: true }
);

export const wordClientNews = withStore(clients.wordClientNews);

export const saveClientWording = action(clients.saveClientWording);

/** By way, `(contact, { subject, text })`, which opens another app on the message and gives whether that has it. */
export const useWaysToTell = () => {
  const composeMail = useComposeMail();
  const toast = useToast();
  const chooseNumber = useChooseNumber();
  return {
    mail: (contact, message) => composeMail({ ...message, to: contact?.email ? [contact.email] : [] }),
    text: async (contact, { text }) => {
      const number = await chooseNumber(contact);
      if (number) await textContact(number, text);
      return Boolean(number);
    },
    share: async (_, { subject, text }) => {
      const { copied, cancelled } = await shareText({ title: subject, text });
      if (copied) toast(t`Copied. Paste it into a new message.`);
      return !cancelled;
    },
  };
};
