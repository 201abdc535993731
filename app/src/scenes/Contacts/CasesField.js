import { t } from '@lingui/core/macro';
import without from 'lodash/without';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import Button from '../../components/controls/Button';
import IconButton from '../../components/controls/IconButton';
import Field from '../../components/form/Field';
import Row from '../../components/layout/Row';
import CasePicker from '../../components/records/CasePicker';
import { joinParts } from '../../rules/words/text';
import LinkedCases from './LinkedCases';

/** The contact form's links to cases. Those to archived cases are shown, and cannot be changed. */
const CasesField = () => {
  const { field, fieldState } = useController({ name: 'caseIds' });
  const [choosing, setChoosing] = useState(false);
  const caseIds = field.value;

  const renderLink = ({ id, title, number, status }) => (
    <Row
      title={title}
      detail={joinParts(number, status === 'archived' && t`Archived, so this link stays`)}
      trailing={status === 'active' && <IconButton icon="close" name={t`Unlink ${title}`} onPress={() => field.onChange(without(caseIds, id))} />}
    />
  );

  return (
    <Field label={t`Cases`} error={fieldState.error}>
      <LinkedCases caseIds={caseIds} renderRow={renderLink} />
      <Button icon="briefcase-plus-outline" label={t`Link a case`} onPress={() => setChoosing(true)} />
      {choosing && (
        <CasePicker
          title={t`Link a case`}
          except={caseIds}
          none={t`No active case to link.`}
          onChoose={({ id }) => field.onChange([...caseIds, id])}
          onClose={() => setChoosing(false)}
        />
      )}
    </Field>
  );
};

export default CasesField;
