import { useState } from 'react';
import Button from '../../components/controls/Button';
import Section from '../../components/layout/Section';
import Stack from '../../components/layout/Stack';
import { linkContact, useCaseContacts } from '../../state/contacts';
import { useGo } from '../../state/core/navigation';
import { useLimit } from '../../state/core/records';
import LinkDeviceContact from '../Device/LinkDeviceContact';
import ContactPicker from './ContactPicker';
import ContactRow from './ContactRow';

const ContactsSection = ({ legalCase: { id: caseId, status } }) => {
  const go = useGo();
  const contacts = useCaseContacts(caseId);
  const [limit, showMore] = useLimit(5, 25);
  const [choosing, setChoosing] = useState(false);
  const isActive = status === 'active';

  return (
    <Section label="Contacts" count={contacts?.length} add={isActive && { name: 'Add contact', onPress: () => go.open('ContactForm', { caseId }) }}>
      {contacts?.slice(0, limit).map((contact) => (
        <ContactRow key={contact.id} contact={contact} />
      ))}
      {contacts?.length > limit && <Button kind="plain" label="Show more contacts" onPress={showMore} />}
      {isActive && (
        <Stack row>
          <Button compact icon="account-search-outline" label="Link a contact" onPress={() => setChoosing(true)} />
          <LinkDeviceContact caseId={caseId} />
        </Stack>
      )}
      {choosing && (
        <ContactPicker
          title="Link a contact"
          except={contacts?.map(({ id }) => id) ?? []}
          onChoose={(contact) => linkContact(contact, caseId)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Section>
  );
};

export default ContactsSection;
