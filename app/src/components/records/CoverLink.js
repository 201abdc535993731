import { plural, t } from '@lingui/core/macro';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import { useCovered } from '../../state/cover';
import Row from '../layout/Row';

/** Opens the cover sheet of a contact who has hearings to cover. */
const CoverLink = ({ contact: { id: contactId, name } }) => {
  const go = useGo();
  const count = useCovered({ contactId, today: useToday() })?.length;
  if (!count) return null;
  return (
    <Row
      icon="account-switch-outline"
      title={t`Cover sheet`}
      detail={plural(count, { one: `${name} covers # hearing.`, other: `${name} covers # hearings.` })}
      onPress={() => go.open('CoverSheet', { contactId })}
    />
  );
};

export default CoverLink;
