import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Section from '../../components/layout/Section';
import Text from '../../components/Text';
import { useAccount } from '../../state/cloudAccount';
import { useGo } from '../../state/core/navigation';
import SignedIn from './SignedIn';

const CloudSettings = () => {
  const account = useAccount();
  const go = useGo();
  return (
    <Section label={t`Cloud account`}>
      {account && <SignedIn account={account} />}
      {account === null && (
        <>
          <Text tone="muted">{t`Optional. An account keeps your devices in step and backs the planner up each day. Without one, nothing leaves this device.`}</Text>
          <Button kind="primary" label={t`Create account`} onPress={() => go.open('CreateAccount')} />
          <Button label={t`Sign in`} onPress={() => go.open('SignIn')} />
        </>
      )}
    </Section>
  );
};

export default CloudSettings;
