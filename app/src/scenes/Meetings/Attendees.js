import Button from '../../components/controls/Button';
import Row from '../../components/layout/Row';
import Section from '../../components/layout/Section';
import { useGo } from '../../state/core/navigation';
import { useLimit } from '../../state/core/records';
import ReachButtons from '../Contacts/ReachButtons';

const Attendees = ({ attendees }) => {
  const go = useGo();
  const [limit, showMore] = useLimit(10, 25);
  if (!attendees?.length) return null;
  return (
    <Section label="Attendees" count={attendees.length}>
      {attendees.slice(0, limit).map((contact) => (
        <Row
          key={contact.id}
          title={contact.name}
          detail={contact.role}
          trailing={<ReachButtons contact={contact} />}
          onPress={() => go.open('ContactDetail', { id: contact.id })}
        />
      ))}
      {attendees.length > limit && <Button kind="plain" label="Show more attendees" onPress={showMore} />}
    </Section>
  );
};

export default Attendees;
