import { t } from '@lingui/core/macro';
import SearchPopup from '../../components/controls/SearchPopup';
import { joinParts } from '../../rules/words/text';
import { useContactList } from '../../state/contacts';

/** Chooses one of all the contacts, other than those whose ids are in `except`. */
const ContactPicker = ({ title, except, onChoose, onClose, children }) => {
  const useOptions = (search) =>
    useContactList(search)
      .results?.filter(({ id }) => !except.includes(id))
      .map((contact) => ({ key: contact.id, value: contact, title: contact.name, detail: joinParts(contact.role, contact.phone ?? contact.email) }));
  return (
    <SearchPopup
      title={title}
      searchName={t`Search your contacts`}
      useOptions={useOptions}
      none={t`No other contact found.`}
      onChoose={onChoose}
      onClose={onClose}>
      {children}
    </SearchPopup>
  );
};

export default ContactPicker;
