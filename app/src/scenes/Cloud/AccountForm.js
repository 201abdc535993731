import FormScreen from '../../components/form/FormScreen';
import TextField from '../../components/form/TextField';
import Screen from '../../components/layout/Screen';
import Text from '../../components/Text';
import { useKnownAddresses } from '../../state/cloudAccount';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false };

/** A form that reaches an account: the children lie between its e-mail address and its server's. */
const AccountForm = ({ title, intro, initial, footnote, children, ...props }) => {
  const known = useKnownAddresses();
  if (!known) return <Screen title={title} />;
  return (
    <FormScreen title={title} saveLabel={title} askOnLeave={false} initial={{ ...known, password: '', ...initial }} {...props}>
      <Text tone="muted">{intro}</Text>
      <TextField name="email" label="E-mail" inputMode="email" autoComplete="username" {...AS_TYPED} />
      {children}
      <TextField name="server" label="Server address" inputMode="url" hint="Where your practice runs the planner’s server." {...AS_TYPED} />
      {footnote}
    </FormScreen>
  );
};

export default AccountForm;
