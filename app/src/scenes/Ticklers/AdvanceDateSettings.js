import { t } from '@lingui/core/macro';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import { USUAL_ADVANCE_DAYS } from '../../rules/deadlines/ticklers';
import { describeEntity } from '../../rules/entities';
import { PREFERENCES_ID } from '../../rules/entities/preferences';
import { saveCourtPreferences } from '../../state/closedDays';
import { useShownRecord } from '../../state/core/records';

const schema = describeEntity('preferences').schema.pick({ advanceDays: true });

const AdvanceDateSettings = () => {
  const shown = useShownRecord(PREFERENCES_ID);
  if (shown === undefined) return null;
  return (
    <FormScreen
      title={t`Advance date`}
      schema={schema}
      initial={{ advanceDays: shown?.advanceDays ?? USUAL_ADVANCE_DAYS }}
      onSave={(values) => saveCourtPreferences(shown, values)}>
      <TextField
        name="advanceDays"
        label={t`Days in advance`}
        inputMode="numeric"
        hint={t`A deadline takes this lead when you switch its advance date on. Those that have one keep their own.`}
        selectTextOnFocus
      />
    </FormScreen>
  );
};

export default AdvanceDateSettings;
