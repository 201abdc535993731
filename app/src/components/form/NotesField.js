import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import Stack from '../layout/Stack';
import TextField from './TextField';
import ToggleField from './ToggleField';

/** For a schema made by `withNotes`. */
const NotesField = () => (
  <Stack gap={0}>
    <TextField name="notes" label={t`Notes`} hint={t`Saved as a note, and printed with the day.`} multiline />
    {Boolean(useWatch({ name: 'notes' })) && <ToggleField name="notesOffSheet" label={t`Keep off the sheet`} />}
  </Stack>
);

export default NotesField;
