import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Empty from '../../components/Empty';
import Screen from '../../components/layout/Screen';
import Toast from '../../components/Toast';
import { explain } from '../../rules/refusal';
import { useAsk } from '../../state/ui/feedback';

const StoreFailure = ({ error, retry, setAside }) => {
  const ask = useAsk();

  const startAfresh = async () => {
    const agreed = await ask({
      title: t`Set this planner aside?`,
      message: t`Its file stays on this device, untouched, and an empty planner opens. Sign in or restore a backup to fill it again.`,
      choices: [{ label: t`Set aside and start empty`, value: true, kind: 'danger' }],
    });
    if (agreed) await setAside();
  };

  return (
    <Screen title={t`Legal Case Planner`} footer={<Toast />}>
      <Empty
        icon="lock-alert-outline"
        title={error.title?.() ?? t`The planner could not be opened`}
        message={[explain(error), t`Nothing has been changed or removed.`].join('\n')}>
        <Button kind="primary" label={t`Try again`} onPress={retry} />
        {!error.blocked && <Button kind="plain" label={t`Set aside`} onPress={startAfresh} />}
      </Empty>
    </Screen>
  );
};

export default StoreFailure;
