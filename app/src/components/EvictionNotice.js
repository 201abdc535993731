import { t } from '@lingui/core/macro';
import { useGo } from '../state/core/navigation';
import { useEvictionWarning } from '../state/storage';
import { useAsk } from '../state/ui/feedback';
import Line, { Lines } from './layout/Line';

const ways = () => ({
  title: t`Keep your planner safe`,
  message: [
    t`A browser erases a site’s data when space runs short, and Safari after a week without a visit. An account keeps a copy by itself; a backup file keeps what you have so far.`,
    t`A private window keeps nothing, and may lose the planner while it is still open.`,
    t`You can also install the planner from the browser’s menu, with Install, Add to Dock or Add to Home Screen. Installed from Safari it starts empty, so take a backup file across.`,
  ].join('\n\n'),
  choices: [
    { label: t`Create account`, value: 'CreateAccount', kind: 'primary' },
    { label: t`Save backup file`, value: 'SaveBackupFile' },
    { label: t`Remind me in a week`, value: 'later' },
  ],
});

const EvictionNotice = () => {
  const { isDue, putOff } = useEvictionWarning();
  const ask = useAsk();
  const go = useGo();
  if (!isDue) return null;

  const choose = async () => {
    const answer = await ask(ways());
    if (answer === 'later') await putOff();
    else if (answer) go.open(answer);
  };
  return (
    <Lines tone="warning">
      <Line
        wraps
        tone="warning"
        word={t`Only copy`}
        title={t`This browser may erase your planner`}
        detail={t`See how to keep it safe`}
        onPress={choose}
      />
    </Lines>
  );
};

export default EvictionNotice;
