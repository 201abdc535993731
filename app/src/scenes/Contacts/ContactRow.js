import Row from '../../components/layout/Row';
import { useGo } from '../../state/core/navigation';
import ReachButtons from './ReachButtons';

const ContactRow = ({ contact }) => {
  const go = useGo();
  return (
    <Row
      title={contact.name}
      subtitle={contact.role}
      detail={contact.phone ?? contact.email}
      trailing={<ReachButtons contact={contact} />}
      opens={contact.id}
      {...go.to('ContactDetail', { id: contact.id })}
    />
  );
};

export default ContactRow;
