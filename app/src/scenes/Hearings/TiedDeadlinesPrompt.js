import Button from '../../components/controls/Button';
import Notice from '../../components/Notice';
import { plural } from '../../rules/words/text';
import { useGo } from '../../state/core/navigation';
import { useOutOfStep } from '../../state/ties';

const TiedDeadlinesPrompt = ({ hearing }) => {
  const go = useGo();
  const count = useOutOfStep({ hearingId: hearing.id })?.length;
  if (!count) return null;
  return (
    <Notice tone="warning" message={`${plural(count, 'tied deadline is', 'tied deadlines are')} out of step with this hearing.`}>
      <Button compact label="Review deadlines" onPress={() => go.open('TiedDeadlines', { hearingId: hearing.id })} />
    </Notice>
  );
};

export default TiedDeadlinesPrompt;
