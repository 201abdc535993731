import { t } from '@lingui/core/macro';
import styled from 'styled-components/native';
import TextField from '../../components/form/TextField';
import ToggleField from '../../components/form/ToggleField';

const NoteFields = ({ name, label, autoFocus }) => (
  <>
    <Paper name={name} label={label} multiline autoFocus={autoFocus} />
    <ToggleField name="offSheet" label={t`Keep off the sheet`} hint={t`Never printed or e-mailed with the day.`} />
  </>
);

// Its own height is capped, so that a long note scrolls inside it and the switch stays within reach.
const Paper = styled(TextField)`
  min-height: 260px;
  max-height: 420px;
`;

export default NoteFields;
