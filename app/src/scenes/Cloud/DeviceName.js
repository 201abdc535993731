import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import Screen from '../../components/layout/Screen';
import { FORMS, renameDevice, useAccount } from '../../state/cloudAccount';

const TITLE = 'Name this device';

const DeviceName = () => {
  const account = useAccount();
  if (!account) return <Screen title={TITLE} />;
  return (
    <FormScreen title={TITLE} keepsTyping={false} schema={FORMS.nameDevice} initial={{ name: account.deviceLabel }} onSave={renameDevice}>
      <TextField name="name" label="Device name" hint="Such as “Court phone”. Needs review and your backups use it, and the server can read it." />
    </FormScreen>
  );
};

export default DeviceName;
