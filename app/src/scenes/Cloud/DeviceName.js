import { t } from '@lingui/core/macro';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import Screen from '../../components/layout/Screen';
import { FORMS, renameDevice, useAccount } from '../../state/cloudAccount';

const title = () => t`Name this device`;

const DeviceName = () => {
  const account = useAccount();
  if (!account) return <Screen title={title()} />;
  return (
    <FormScreen title={title()} keepsTyping={false} schema={FORMS.nameDevice} initial={{ name: account.deviceLabel }} onSave={renameDevice}>
      <TextField
        name="name"
        label={t`Device name`}
        hint={t`Such as “Court phone”. Needs review and your backups use it, and the server can read it.`}
      />
    </FormScreen>
  );
};

export default DeviceName;
