import { t } from '@lingui/core/macro';
import RecordForm from '../../components/form/RecordForm';
import TextField from '../../components/form/TextField';
import { describeEntity } from '../../rules/entities';
import { renameAttachment } from '../../state/attachments';

const schema = describeEntity('attachment').schema.pick({ name: true });

const RenameAttachment = ({ route }) => (
  <RecordForm
    entity="attachment"
    id={route.params.id}
    title={t`Rename document`}
    schema={schema}
    onSave={({ name }, shown) => renameAttachment(shown, name)}>
    <TextField name="name" label={t`Name`} autoFocus />
  </RecordForm>
);

export default RenameAttachment;
