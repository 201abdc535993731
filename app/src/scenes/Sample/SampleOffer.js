import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import { useAccount } from '../../state/cloudAccount';
import { useToday } from '../../state/core/today';
import { useDefaultCurrency } from '../../state/ledger';
import { addSample, useIsPlannerEmpty } from '../../state/sample';

const SampleOffer = () => {
  const today = useToday();
  const currency = useDefaultCurrency();
  const account = useAccount();
  if (!useIsPlannerEmpty() || account !== null || !currency) return null;
  return <Button kind="plain" label={t`Try a sample practice`} onPress={() => addSample(today, currency)} />;
};

export default SampleOffer;
