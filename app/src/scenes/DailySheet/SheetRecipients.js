import { t } from '@lingui/core/macro';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import Screen from '../../components/layout/Screen';
import { recipientsSchema } from '../../rules/sheet/options';
import { useSheetOptions } from '../../state/papers';

const SheetRecipients = () => {
  const [options, change] = useSheetOptions();
  if (!options) return <Screen title={t`Recipients`} />;
  return (
    <FormScreen title={t`Recipients`} schema={recipientsSchema} initial={{ recipients: options.recipients.join(', ') }} onSave={change}>
      <TextField
        name="recipients"
        label={t`E-mail the sheet to`}
        hint={t`Separate addresses with commas. They are filled in each time; nothing is sent until you send it.`}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        multiline
      />
    </FormScreen>
  );
};

export default SheetRecipients;
