import { t } from '@lingui/core/macro';
import { z } from 'zod';
import RecordForm from '../../components/form/RecordForm';
import TextField from '../../components/form/TextField';
import { describeEntity } from '../../rules/entities';

const schema = z.object({ details: describeEntity('personalEntry').fields.details });

/** Edits the details that the item `{ id }` has from when it was a personal entry. */
const DetailsForm = ({ route }) => (
  <RecordForm id={route.params.id} title={t`Edit details`} schema={schema}>
    <TextField name="details" label={t`Details`} hint={t`Never printed or e-mailed.`} multiline />
  </RecordForm>
);

export default DetailsForm;
