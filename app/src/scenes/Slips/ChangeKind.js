import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import Button from '../../components/controls/Button';
import CaseTitle from '../../components/form/CaseTitle';
import ChoiceField from '../../components/form/ChoiceField';
import Field from '../../components/form/Field';
import FormScreen from '../../components/form/FormScreen';
import MomentField from '../../components/form/MomentField';
import SideBySide from '../../components/form/SideBySide';
import TextField from '../../components/form/TextField';
import Notice from '../../components/Notice';
import CasePicker from '../../components/records/CasePicker';
import Loaded from '../../components/records/Loaded';
import Text from '../../components/Text';
import { describeEntity } from '../../rules/entities';
import { CHANGEABLE_KINDS, kindFormSchema, startKindForm } from '../../rules/slips/kinds';
import { describeKindChange } from '../../rules/slips/words';
import { useFormats } from '../../state/core/locale';
import { nameRecord, useShownRecord } from '../../state/core/records';
import { changeKind, useKindChange, useSlipUndo } from '../../state/slips';

const CaseField = () => {
  const { field, fieldState } = useController({ name: 'caseId' });
  const [isChoosing, setChoosing] = useState(false);
  return (
    <Field label={t`Case`} error={fieldState.error}>
      {field.value && <CaseTitle caseId={field.value} />}
      <Button icon="briefcase-outline" label={field.value ? t`Choose another case` : t`Choose a case`} onPress={() => setChoosing(true)} />
      {isChoosing && (
        <CasePicker
          title={t`For which case?`}
          none={t`No active case found.`}
          onChoose={({ id }) => field.onChange(id)}
          onClose={() => setChoosing(false)}
        />
      )}
    </Field>
  );
};

const AsKind = ({ item, entity }) => {
  const plan = useKindChange(item, entity);
  const effects = plan ? describeKindChange(item, entity, plan) : [];
  return (
    <>
      {!item.caseId && <CaseField />}
      <TextField name="title" label={t`Title`} />
      {entity === 'meeting' && (
        <SideBySide>
          <MomentField name="time" label={t`Time`} mode="time" />
          <TextField name="durationMin" label={t`Duration`} hint={t`In minutes.`} inputMode="numeric" selectTextOnFocus />
        </SideBySide>
      )}
      {effects.length > 0 && <Notice tone="warning" message={effects.join('\n\n')} />}
    </>
  );
};

const Fields = ({ item }) => {
  const formats = useFormats();
  const entity = useWatch({ name: 'entity' });
  const kinds = CHANGEABLE_KINDS.filter((kind) => kind !== item.entity).map((value) => ({ value, label: describeEntity(value).name() }));
  return (
    <>
      <Text variant="strong">{`${describeEntity(item.entity).title(item)} · ${formats.moment(item)}`}</Text>
      <ChoiceField name="entity" label={t`New kind`} options={kinds} />
      {entity && <AsKind item={item} entity={entity} />}
    </>
  );
};

const ChangeKind = ({ route }) => {
  const offerUndo = useSlipUndo();
  const save = async (item, values) => {
    const steps = await changeKind(item, values);
    offerUndo(t`Kind changed: ${{ name: await nameRecord(item.id) }}`, steps);
  };
  return (
    <Loaded record={useShownRecord(route.params.id)}>
      {(item) => (
        <FormScreen
          title={t`Change kind`}
          askOnLeave={false}
          schema={kindFormSchema}
          initial={startKindForm(item)}
          onSave={(values) => save(item, values)}>
          <Fields item={item} />
        </FormScreen>
      )}
    </Loaded>
  );
};

export default ChangeKind;
