import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { plural } from '../../rules/text';
import { useDeadlinesOutOfStep } from '../../state/attention';
import { useGo } from '../../state/navigation';

const TiedDeadlinesPrompt = ({ hearing }) => {
  const go = useGo();
  const count = useDeadlinesOutOfStep({ hearingId: hearing.id })?.length;
  if (!count) return null;
  return (
    <Notice tone="warning" message={`${plural(count, 'tied deadline is', 'tied deadlines are')} out of step with this hearing.`}>
      <Button compact label="Review deadlines" onPress={() => go.open('TiedDeadlines', { hearingId: hearing.id })} />
    </Notice>
  );
};

export default TiedDeadlinesPrompt;
