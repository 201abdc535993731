import { useGo } from '../state/core/navigation';
import { useEvictionWarning } from '../state/storage';
import { useAsk } from '../state/ui/feedback';
import Button from './controls/Button';
import Notice from './Notice';

const WAYS = {
  title: 'Keep your planner safe',
  message:
    'A browser erases a site’s data when space runs short, and Safari after a week without a visit. An account keeps a copy by itself; a backup file keeps what you have so far.\n\n' +
    'You can also install the planner from the browser’s menu, with Install, Add to Dock or Add to Home Screen. Installed from Safari it starts empty, so take a backup file across.',
  choices: [
    { label: 'Create account', value: 'CreateAccount', kind: 'primary' },
    { label: 'Save backup file', value: 'SaveBackupFile' },
  ],
};

const EvictionNotice = () => {
  const { isDue, putOff } = useEvictionWarning();
  const ask = useAsk();
  const go = useGo();
  if (!isDue) return null;

  const choose = async () => {
    const route = await ask(WAYS);
    if (route) go.open(route);
  };
  return (
    <Notice tone="warning" message="This browser may erase your planner, and has the only copy.">
      <Button compact label="Protect it" onPress={choose} />
      <Button compact kind="plain" label="Not now" onPress={putOff} />
    </Notice>
  );
};

export default EvictionNotice;
