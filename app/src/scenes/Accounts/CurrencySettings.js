// PLACEHOLDER
const CurrencySettings = () => null;

export default CurrencySettings;
