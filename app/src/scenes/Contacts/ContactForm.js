import { t } from '@lingui/core/macro';
import RecordForm from '../../components/form/RecordForm';
import TextField from '../../components/form/TextField';
import { saveContact } from '../../state/contacts';
import { handBack } from '../../state/core/navigation';
import CasesField from './CasesField';

/** `{ id }` edits a contact. A new one starts linked to `caseId`, and its id is handed back to the token `onSaved`. */
const ContactForm = ({ route }) => {
  const { id, caseId, onSaved } = route.params ?? {};
  const save = async (values, shown) => handBack(onSaved, await saveContact(shown, values));
  return (
    <RecordForm entity="contact" id={id} initial={{ caseIds: caseId ? [caseId] : [] }} onSave={save}>
      <TextField name="name" label={t`Name`} autoCapitalize="words" autoCorrect={false} />
      <TextField name="role" label={t`Role`} placeholder={t`Client, counsel, witness…`} suggest />
      <TextField name="phone" label={t`Phone`} inputMode="tel" />
      <TextField name="email" label={t`E-mail`} inputMode="email" autoCapitalize="none" autoCorrect={false} />
      <TextField name="address" label={t`Address`} autoCapitalize="words" multiline />
      <CasesField />
    </RecordForm>
  );
};

export default ContactForm;
