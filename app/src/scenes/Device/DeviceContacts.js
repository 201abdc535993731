import { t } from '@lingui/core/macro';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import SearchBox from '../../components/controls/SearchBox';
import Empty from '../../components/Empty';
import List from '../../components/layout/List';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import Notice from '../../components/Notice';
import { wordsOf } from '../../rules/words/text';
import { useGo } from '../../state/core/navigation';
import { linkCard, openSystemSettings, useAddressBook } from '../../state/device';
import { useHandler } from '../../state/ui/feedback';

const DeviceContacts = ({ route }) => {
  const { contactId, caseId } = route.params ?? {};
  const go = useGo();
  const book = useAddressBook();
  const [search, setSearch] = useState('');

  const typed = wordsOf(search);
  const people = book?.people.filter(({ words }) => typed.every((start) => words.some((word) => word.startsWith(start))));

  const [link] = useHandler(async (card) => {
    const id = await linkCard(card, { contactId, caseId });
    if (contactId) go.back();
    else go.replace('ContactDetail', { id });
  });

  const settingsButton = <Button compact label={t`Open system settings`} onPress={openSystemSettings} />;
  const limited = book?.access === 'limited' && (
    <Notice message={t`Only the contacts that you shared with the planner are here.`}>{settingsButton}</Notice>
  );
  const empty = book?.access ? (
    <Empty icon="account-search-outline" title={t`No one found`} message={t`Try another name, or go back and add the contact by hand.`} />
  ) : (
    <Empty icon="account-lock-outline" title={t`No access to your contacts`} message={t`Allow it in the system’s settings, then come back.`}>
      {settingsButton}
    </Empty>
  );

  return (
    <Screen title={t`Address book`} scroll={false} band={<SearchBox name={t`Search address book`} value={search} onChange={setSearch} />}>
      <List
        data={people}
        header={limited || undefined}
        empty={empty}
        ofRecords={false}
        renderRow={({ card, name, detail }) => <Row icon="account-outline" title={name} detail={detail} onPress={() => link(card)} />}
      />
    </Screen>
  );
};

export default DeviceContacts;
