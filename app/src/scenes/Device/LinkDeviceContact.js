import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Notice from '../../components/Notice';
import { useGo } from '../../state/core/navigation';
import { useSetting } from '../../state/core/settings';
import { ON_PHONE, requestContactsAccess, unlinkContact, useIsLinked } from '../../state/device';
import { useToast } from '../../state/ui/feedback';

/** Links `contact` to a card of the address book. Without one it imports a new contact, into the case `caseId` if given. */
const LinkDeviceContact = ({ contact, caseId }) => {
  const go = useGo();
  const toast = useToast();
  const linked = useIsLinked(contact?.id ?? '');
  const [sync] = useSetting('contactsSync');

  const choose = async () => {
    if (!ON_PHONE) return toast(t`This needs the phone app: a browser cannot reach your address book.`);
    await requestContactsAccess();
    go.open('DeviceContacts', { contactId: contact?.id, caseId });
  };

  if (!linked) return <Button compact icon="link-variant" label={t`Link device contact`} onPress={choose} />;
  return (
    <Notice
      message={
        sync?.on
          ? t`Linked to your address book. Changes go both ways.`
          : t`Linked to your address book. Turn on Contacts sync in Settings to keep the two in step.`
      }>
      <Button compact label={t`Unlink`} name={t`Unlink device contact`} onPress={() => unlinkContact(contact.id)} />
    </Notice>
  );
};

export default LinkDeviceContact;
