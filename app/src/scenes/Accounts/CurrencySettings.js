import { setDefaultCurrency, useDefaultCurrency } from '../../state/ledger';
import CurrencyRow from './CurrencyRow';

const CurrencySettings = () => <CurrencyRow label="Default currency" value={useDefaultCurrency()} onChange={setDefaultCurrency} />;

export default CurrencySettings;
