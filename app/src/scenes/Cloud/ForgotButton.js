import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import { useGo } from '../../state/core/navigation';

const ForgotButton = () => {
  const go = useGo();
  return <Button kind="plain" label={t`Forgotten? Use my recovery code`} onPress={() => go.replace('RecoverAccount')} />;
};

export default ForgotButton;
