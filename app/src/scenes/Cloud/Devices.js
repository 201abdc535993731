import { t } from '@lingui/core/macro';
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
      title: t`Sign out ${{ device: label }}?`,
      message: t`It stops syncing until someone enters your password on it. What it holds already stays on it.`,
      choices: [{ label: t`Sign it out`, value: true, kind: 'danger' }],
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
      subtitle={device.current ? t`This device` : t`Last seen ${{ when: formats.instant(device.lastSeenAt) }}`}
      detail={t`Signed in ${{ when: formats.instant(device.signedInAt) }}`}
      footer={
        device.current ? (
          <Button compact label={t`Rename`} name={t`Rename this device`} onPress={() => go.open('DeviceName')} />
        ) : (
          <Button compact kind="danger" label={t`Sign out`} name={t`Sign out ${{ device: device.label }}`} onPress={() => signOut(device)} />
        )
      }
    />
  );

  return (
    <Screen title={t`Devices`}>
      <Text tone="muted">{t`These are signed in to your account. If one is lost, sign it out and change your password.`}</Text>
      <Fetched {...devices} waiting={t`Asking the server…`}>
        {(list) => <Stack>{list.map(renderDevice)}</Stack>}
      </Fetched>
    </Screen>
  );
};

export default Devices;
