import { t } from '@lingui/core/macro';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import Screen from '../../components/layout/Screen';
import { describeEntity } from '../../rules/entities';
import { HEADER_ID } from '../../rules/entities/header';
import { useShownRecord } from '../../state/core/records';
import { saveHeader } from '../../state/header';
import HeaderPreview from './HeaderPreview';
import LogoField from './LogoField';

const HeaderForm = () => {
  const shown = useShownRecord(HEADER_ID);
  if (shown === undefined) return <Screen title={t`Header`} />;
  return (
    <FormScreen title={t`Header`} schema={describeEntity('header').schema} initial={shown ?? {}} onSave={(values) => saveHeader(shown, values)}>
      <HeaderPreview />
      <LogoField />
      <TextField name="name" label={t`Name`} autoCapitalize="words" autoComplete="name" />
      <TextField
        name="title"
        label={t({ message: 'Title', context: 'of a person' })}
        autoCapitalize="words"
        hint={t`For example, Barrister or Attorney at Law`}
      />
      <TextField name="practiceName" label={t`Practice name`} autoCapitalize="words" />
      <TextField name="practiceAddress" label={t`Practice address`} autoCapitalize="words" multiline />
      <TextField name="phone" label={t`Phone`} inputMode="tel" autoComplete="tel" />
      <TextField name="email" label={t`E-mail`} inputMode="email" autoComplete="email" autoCapitalize="none" autoCorrect={false} />
    </FormScreen>
  );
};

HeaderForm.readAhead = () => useShownRecord.readAhead(HEADER_ID);

export default HeaderForm;
