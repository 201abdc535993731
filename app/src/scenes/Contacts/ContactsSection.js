import { t } from '@lingui/core/macro';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import Section from '../../components/layout/Section';
import { linkContact, useCaseContacts } from '../../state/contacts';
import { useGo } from '../../state/core/navigation';
import { useLimit } from '../../state/core/records';
import ContactPicker from './ContactPicker';
import ContactRow from './ContactRow';

const LinkContact = ({ caseId, linked }) => {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Button compact icon="account-search-outline" label={t`Link a contact`} onPress={() => setChoosing(true)} />
      {choosing && (
        <ContactPicker
          title={t`Link a contact`}
          except={linked.map(({ id }) => id)}
          onChoose={(contact) => linkContact(contact, caseId)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
};

const ContactsSection = ({ legalCase: { id: caseId, status } }) => {
  const go = useGo();
  const contacts = useCaseContacts(caseId);
  const [limit, showMore] = useLimit(5, 25);
  const isActive = status === 'active';

  return (
    <Section
      label={t`Contacts`}
      count={contacts?.length}
      add={isActive && { name: t`Add contact`, onPress: () => go.open('ContactForm', { caseId }) }}
      alsoAdd={isActive && <LinkContact caseId={caseId} linked={contacts ?? []} />}>
      {contacts?.slice(0, limit).map((contact) => (
        <ContactRow key={contact.id} contact={contact} />
      ))}
      {contacts?.length > limit && <Button kind="plain" label={t`Show more contacts`} onPress={showMore} />}
    </Section>
  );
};

export default ContactsSection;
