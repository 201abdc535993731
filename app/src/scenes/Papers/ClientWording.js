import { t } from '@lingui/core/macro';
import { useController } from 'react-hook-form';
import Button from '../../components/controls/Button';
import Field from '../../components/form/Field';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import Screen from '../../components/layout/Screen';
import Text from '../../components/Text';
import { PREFERENCES_ID } from '../../rules/entities/preferences';
import { describePlaceholders, PLANNERS_WORDING, wordingSchema } from '../../rules/hearings/clientWording';
import { LANGUAGES } from '../../rules/words/languages';
import { saveClientWording } from '../../state/clients';
import { handBack, useGo } from '../../state/core/navigation';
import { useShownRecord } from '../../state/core/records';

const TALL = { minHeight: 200 };

const BackToPlanners = () => {
  const { field } = useController({ name: 'wording' });
  return (
    <Button
      compact
      label={t`Use the planner’s wording`}
      disabled={field.value === PLANNERS_WORDING}
      onPress={() => field.onChange(PLANNERS_WORDING)}
    />
  );
};

/** The user's wording of Tell client in `language`, which is handed back to the token `onSaved`. */
const ClientWording = ({ route }) => {
  const { language, onSaved } = route.params;
  const go = useGo();
  const shown = useShownRecord(PREFERENCES_ID);
  if (shown === undefined) return <Screen title={t`My wording`} />;
  const leave = () => {
    go.back();
    return handBack(onSaved, language);
  };
  return (
    <FormScreen
      title={t`My wording`}
      schema={wordingSchema}
      initial={{ wording: shown?.clientWordings?.[language] ?? PLANNERS_WORDING }}
      onSave={({ wording }) => saveClientWording(shown, { language, wording })}
      onSaved={leave}
      leadsOn={() => true}>
      <TextField name="wording" label={t`Wording (${{ language: LANGUAGES[language].name }})`} multiline style={TALL} />
      <BackToPlanners />
      <Field label={t`Placeholders`} hint={t`A line is left out when one of its placeholders has no value.`}>
        {Object.entries(describePlaceholders()).map(([placeholder, meaning]) => (
          <Text key={placeholder} variant="detail">
            <Text variant="detail" tone="accent">
              {placeholder}
            </Text>{' '}
            {meaning}
          </Text>
        ))}
      </Field>
    </FormScreen>
  );
};

export default ClientWording;
