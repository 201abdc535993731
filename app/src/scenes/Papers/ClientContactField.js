import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import Button from '../../components/controls/Button';
import ChoiceField from '../../components/form/ChoiceField';
import { joinParts } from '../../rules/words/text';
import { useCaseContacts } from '../../state/contacts';
import { useLimit } from '../../state/core/records';

/** Which of a case's contacts is its client, or speaks for it. */
const ClientContactField = ({ caseId, label = t`Client’s contact`, onChoose }) => {
  const contacts = useCaseContacts(caseId);
  const chosenId = useWatch({ name: 'clientContactId' });
  const [limit, showMore] = useLimit(12, 50);
  if (!contacts?.length) return null;
  const chosen = contacts.find(({ id }) => id === chosenId);
  const offered = contacts.filter((contact, index) => index < limit || contact === chosen);
  return (
    <>
      <ChoiceField
        name="clientContactId"
        label={label}
        onChoose={onChoose}
        hint={chosen && (joinParts(chosen.email, chosen.phone) || t`This contact has no e-mail address or phone number.`)}
        options={[...offered.map(({ id, name, role }) => ({ value: id, label: joinParts(name, role) })), { value: null, label: t`None` }]}
      />
      {contacts.length > offered.length && <Button kind="plain" label={t`Show more contacts`} onPress={showMore} />}
    </>
  );
};

export default ClientContactField;
