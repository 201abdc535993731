import Button from '../../components/controls/Button';
import Fetched from '../../components/Fetched';
import Row from '../../components/layout/Row';
import Screen from '../../components/layout/Screen';
import Stack from '../../components/layout/Stack';
import Text from '../../components/Text';
import { listDevices, signOutDevice, useAccount } from '../../state/cloudAccount';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useFetched } from '../../state/core/useFetched';
import { useAsk } from '../../state/ui/feedback';

const Devices = () => {
  const devices = useFetched(listDevices);
  const formats = useFormats();
  const account = useAccount();
  const ask = useAsk();
  const go = useGo();

  const signOut = async ({ id, label }) => {
    const question = {
      title: `Sign out ${label}?`,
      message: 'It stops syncing until someone enters your password on it. What it holds already stays on it.',
      choices: [{ label: 'Sign it out', value: true, kind: 'danger' }],
    };
    if (!(await ask(question))) return;
    await signOutDevice(id);
    await devices.reload();
  };

  const renderDevice = (device) => (
    <Row
      key={device.id}
      icon="cellphone-link"
      title={device.current ? account?.deviceLabel : device.label}
      subtitle={device.current ? 'This device' : `Last seen ${formats.instant(device.lastSeenAt)}`}
      detail={`Signed in ${formats.instant(device.signedInAt)}`}
      footer={
        device.current ? (
          <Button compact label="Rename" name="Rename this device" onPress={() => go.open('DeviceName')} />
        ) : (
          <Button compact kind="danger" label="Sign out" name={`Sign out ${device.label}`} onPress={() => signOut(device)} />
        )
      }
    />
  );

  return (
    <Screen title="Devices">
      <Text tone="muted">These are signed in to your account. If one is lost, sign it out and change your password.</Text>
      <Fetched {...devices} waiting="Asking the server…">
        {(list) => <Stack>{list.map(renderDevice)}</Stack>}
      </Fetched>
    </Screen>
  );
};

export default Devices;
