import { t } from '@lingui/core/macro';
import { useState } from 'react';
import Button from '../../components/controls/Button';
import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import Screen from '../../components/layout/Screen';
import Text from '../../components/Text';
import { useKnownAddresses } from '../../state/cloudAccount';
import { useGo } from '../../state/core/navigation';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false };

/** A form that reaches an account: the children lie between its e-mail address and its server's, which a built-in one spares. */
const AccountForm = ({ title, intro, initial, footnote, children, ...props }) => {
  const known = useKnownAddresses();
  const go = useGo();
  const [otherServer, setOtherServer] = useState(false);
  if (!known) return <Screen title={title} />;

  const { isBuiltIn, ...addresses } = known;
  const leave = (code) => (code ? go.replace('RecoveryCode', { code }) : go.back());
  return (
    <FormScreen title={title} saveLabel={title} askOnLeave={false} initial={{ ...addresses, password: '', ...initial }} onSaved={leave} {...props}>
      <Text tone="muted">{intro}</Text>
      <TextField name="email" label={t`E-mail`} inputMode="email" autoComplete="username" {...AS_TYPED} />
      {children}
      {(otherServer || !isBuiltIn) && (
        <TextField name="server" label={t`Server address`} inputMode="url" hint={t`Where your practice runs the planner’s server.`} {...AS_TYPED} />
      )}
      {footnote}
      {!otherServer && isBuiltIn && <Button kind="plain" label={t`Use another server`} onPress={() => setOtherServer(true)} />}
    </FormScreen>
  );
};

export default AccountForm;
