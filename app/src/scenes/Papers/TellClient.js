import { t } from '@lingui/core/macro';
import { z } from 'zod';
import ChoiceField from '../../components/form/ChoiceField';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import Notice from '../../components/Notice';
import Loaded from '../../components/records/Loaded';
import { describeEntity } from '../../rules/entities';
import { LIMITS, requiredText } from '../../rules/entities/fields';
import { writeToClient } from '../../rules/hearings/clientMessage';
import { flagsOf } from '../../rules/items/flags';
import { Refusal } from '../../rules/refusal';
import { useClientNews, useWaysToTell } from '../../state/clients';
import { useCaseContacts } from '../../state/contacts';
import { useFormats } from '../../state/core/locale';
import ClientContactField from './ClientContactField';

const wayOptions = () => [
  { value: 'mail', label: t`E-mail` },
  { value: 'text', label: t`Text message` },
  { value: 'share', label: t`Another app` },
];

const schema = z.object({
  text: requiredText(() => t`Write the message first.`, LIMITS.paragraph),
  way: z.enum(['mail', 'text', 'share']),
  clientContactId: describeEntity('case').fields.clientContactId,
});

const TALL = { minHeight: 240 };

const usualWay = (contact) => (contact?.phone && !contact.email ? 'text' : 'mail');

const Message = ({ news }) => {
  const { hearing, sooner, legalCase, clientContact } = news;
  const formats = useFormats();
  const ways = useWaysToTell();
  const contacts = useCaseContacts(legalCase.id);
  const { subject, text } = writeToClient(news, formats);
  const doubt = [hearing, sooner].flatMap((item) => (item ? flagsOf({ item }, formats) : [])).find(({ tone }) => tone === 'danger');

  const handOver = async ({ way, clientContactId, ...message }) => {
    const contact = contacts?.find(({ id }) => id === clientContactId);
    if (!(await ways[way](contact, { ...message, subject }))) throw new Refusal(t`The message has not gone. Try again, or choose another way.`);
  };

  return (
    <FormScreen
      title={t`Tell client`}
      schema={schema}
      initial={{ text, way: usualWay(clientContact), clientContactId: clientContact?.id ?? null }}
      saveLabel={t`Open to send`}
      onSave={handOver}>
      {doubt && <Notice tone="danger" message={t`${{ conflict: doubt.label }}. Settle it in Needs review before you tell the client.`} />}
      <TextField name="text" label={t`Message`} multiline style={TALL} />
      <ClientContactField label={t`Send to`} caseId={legalCase.id} />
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
const TellClient = ({ route }) => <Loaded record={useClientNews(route.params.hearingId)}>{(news) => <Message news={news} />}</Loaded>;

export default TellClient;
