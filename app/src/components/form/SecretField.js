import { t } from '@lingui/core/macro';
import { useState } from 'react';
import Toggle from '../controls/Toggle';
import Stack from '../layout/Stack';
import TextField from './TextField';

/** A password or passphrase, hidden unless the user asks to check it. */
const SecretField = (props) => {
  const [shown, setShown] = useState(false);
  return (
    <Stack gap={0}>
      <TextField secureTextEntry={!shown} autoCapitalize="none" autoCorrect={false} spellCheck={false} {...props} />
      <Toggle role="checkbox" label={t`Show what I type`} value={shown} onChange={setShown} />
    </Stack>
  );
};

export default SecretField;
