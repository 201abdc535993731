import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';
import styled from 'styled-components/native';
import Button from '../controls/Button';

/** Folds away a form's rarer fields, named in `fields`. It is open from the start if one has a value, and while one has an error. */
const More = ({ fields, children }) => {
  const { getValues } = useFormContext();
  const { errors } = useFormState({ name: fields });
  const [open, setOpen] = useState(() => getValues(fields).some(Boolean));
  if (!open && fields.some((name) => errors[name])) setOpen(true);
  return open ? children : <Opener compact kind="plain" icon="chevron-down" label={t`More`} aria-expanded={false} onPress={() => setOpen(true)} />;
};

const Opener = styled(Button)`
  align-self: flex-start;
  margin-left: -12px;
`;

export default More;
