import { t } from '@lingui/core/macro';
import SearchBox from '../../components/controls/SearchBox';
import Empty from '../../components/Empty';
import List from '../../components/layout/List';
import Screen from '../../components/layout/Screen';
import SyncDot from '../../components/SyncDot';
import { readContactsAhead, useContactList } from '../../state/contacts';
import { useGo } from '../../state/core/navigation';
import { useLastingState } from '../../state/ui/useLastingState';
import LinkDeviceContact from '../Device/LinkDeviceContact';
import ContactRow from './ContactRow';

const NoContacts = ({ typed }) =>
  typed ? (
    <Empty icon="magnify" title={t`No contact found`} message={t`Search reads names, roles, phone numbers and e-mail addresses.`} />
  ) : (
    <Empty icon="account-outline" title={t`No contacts yet`} message={t`Add clients, counsel and witnesses with the + button, or from a case.`} />
  );

const Contacts = () => {
  const go = useGo();
  const [search, setSearch] = useLastingState('contacts.search', '');
  const { results, typed, showMore } = useContactList(search);
  return (
    <Screen
      title={t`Contacts`}
      actions={<SyncDot />}
      band={<SearchBox name={t`Search contacts`} value={search} onChange={setSearch} />}
      add={{ name: t`Add contact`, onPress: () => go.open('ContactForm') }}
      scroll={false}>
      <List
        data={results}
        startOver={typed}
        header={typed ? undefined : <LinkDeviceContact />}
        renderRow={(contact) => <ContactRow contact={contact} />}
        onMore={showMore}
        empty={<NoContacts typed={typed} />}
      />
    </Screen>
  );
};

Contacts.readAhead = readContactsAhead;

export default Contacts;
