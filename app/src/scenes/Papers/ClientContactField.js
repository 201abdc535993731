import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import ChoiceField from '../../components/form/ChoiceField';
import { joinParts } from '../../rules/words/text';
import { useCaseContacts } from '../../state/contacts';

/** Which of a case's contacts is its client, or speaks for it. */
const ClientContactField = ({ caseId, label = t`Client’s contact`, onChoose }) => {
  const contacts = useCaseContacts(caseId);
  const chosenId = useWatch({ name: 'clientContactId' });
  if (!contacts?.length) return null;
  const chosen = contacts.find(({ id }) => id === chosenId);
  return (
    <ChoiceField
      name="clientContactId"
      label={label}
      onChoose={onChoose}
      hint={chosen && (joinParts(chosen.email, chosen.phone) || t`This contact has no e-mail address or phone number.`)}
      options={[...contacts.map(({ id, name, role }) => ({ value: id, label: joinParts(name, role) })), { value: null, label: t`None` }]}
    />
  );
};

export default ClientContactField;
