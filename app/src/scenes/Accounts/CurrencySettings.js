import { setDefaultCurrency, useDefaultCurrency } from '../../state/accounts';
import CurrencyRow from './CurrencyRow';

const CurrencySettings = () => <CurrencyRow label="Default currency" value={useDefaultCurrency()} onChange={setDefaultCurrency} />;

export default CurrencySettings;
