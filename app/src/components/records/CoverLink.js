import { plural, t } from '@lingui/core/macro';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import { useCovered } from '../../state/cover';
import Row from '../layout/Row';

/** Says how many hearings a contact has to cover, if any. */
export const useCoverWords = ({ id: contactId, name }) => {
  const count = useCovered({ contactId, today: useToday() })?.length;
  return count > 0 && plural(count, { one: `${name} covers # hearing.`, other: `${name} covers # hearings.` });
};

/** Opens the cover sheet of such a contact. */
const CoverLink = ({ contact }) => {
  const go = useGo();
  const words = useCoverWords(contact);
  if (!words) return null;
  return <Row icon="account-switch-outline" title={t`Cover sheet`} detail={words} onPress={() => go.open('CoverSheet', { contactId: contact.id })} />;
};

export default CoverLink;
