import { t } from '@lingui/core/macro';
import { setDefaultCurrency, useDefaultCurrency } from '../../state/ledger';
import CurrencyRow from './CurrencyRow';

const CurrencySettings = () => <CurrencyRow label={t`Default currency`} value={useDefaultCurrency()} onChange={setDefaultCurrency} />;

export default CurrencySettings;
