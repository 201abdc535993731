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
      title: 'Set this planner aside?',
      message: 'Its file stays on this device, untouched, and an empty planner opens. Sign in or restore a backup to fill it again.',
      choices: [{ label: 'Set aside and start empty', value: true, kind: 'danger' }],
    });
    if (agreed) await setAside();
  };

  return (
    <Screen title="Legal Case Planner" footer={<Toast />}>
      <Empty
        icon="lock-alert-outline"
        title={error.title ?? 'The planner could not be opened'}
        message={`${explain(error)}\nNothing has been changed or removed.`}>
        <Button kind="primary" label="Try again" onPress={retry} />
        {!error.blocked && <Button kind="plain" label="Set aside" onPress={startAfresh} />}
      </Empty>
    </Screen>
  );
};

export default StoreFailure;
