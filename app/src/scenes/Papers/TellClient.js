import { t } from '@lingui/core/macro';
import { z } from 'zod';
import ChoiceField from '../../components/form/ChoiceField';
import FormScreen from '../../components/form/FormScreen';
import Notice from '../../components/Notice';
import Loaded from '../../components/records/Loaded';
import { describeEntity } from '../../rules/entities';
import { LIMITS, requiredText } from '../../rules/entities/fields';
import { flagsOf } from '../../rules/items/flags';
import { Refusal } from '../../rules/refusal';
import { useClientNews, useWaysToTell, wordClientNews } from '../../state/clients';
import { useCaseContacts } from '../../state/contacts';
import { useFormats, useLocale } from '../../state/core/locale';
import ClientMessageFields from './ClientMessageFields';

const wayOptions = () => [
  { value: 'mail', label: t`E-mail` },
  { value: 'text', label: t`Text message` },
  { value: 'share', label: t`Another app` },
];

const schema = z.object({
  text: requiredText(() => t`Write the message first.`, LIMITS.paragraph),
  language: z.string().optional(),
  way: z.enum(['mail', 'text', 'share']),
  clientContactId: describeEntity('case').fields.clientContactId,
});

const usualWay = (contact) => (contact?.phone && !contact.email ? 'text' : 'mail');

const Message = ({ news, message }) => {
  const { hearing, sooner, legalCase, clientContact } = news;
  const formats = useFormats();
  const locale = useLocale();
  const ways = useWaysToTell();
  const contacts = useCaseContacts(legalCase.id);
  const doubt = [hearing, sooner].flatMap((item) => (item ? flagsOf({ item }, formats) : [])).find(({ tone }) => tone === 'danger');

  const handOver = async ({ way, clientContactId, language, text }) => {
    const contact = contacts?.find(({ id }) => id === clientContactId);
    const { subject } = await wordClientNews(news, { locale, language });
    if (!(await ways[way](contact, { subject, text }))) throw new Refusal(t`The message has not gone. Try again, or choose another way.`);
  };

  return (
    <FormScreen
      title={t`Tell client`}
      schema={schema}
      initial={{ text: message.text, language: message.language, way: usualWay(clientContact), clientContactId: clientContact?.id ?? null }}
      saveLabel={t`Open to send`}
      onSave={handOver}>
      {doubt && <Notice tone="danger" message={t`${{ conflict: doubt.label }}. Settle it in Needs review before you tell the client.`} />}
      <ClientMessageFields news={news} first={message} contacts={contacts} />
      <ChoiceField
        name="way"
        label={t`Send by`}
        options={wayOptions()}
        hint={t`That app opens with the message. The planner itself sends nothing.`}
      />
    </FormScreen>
  );
};

/** `{ hearingId }` may be any hearing. The message is about what became of it in the end. */
const TellClient = ({ route }) => <Loaded record={useClientNews(route.params.hearingId, useLocale())}>{(read) => <Message {...read} />}</Loaded>;

export default TellClient;
