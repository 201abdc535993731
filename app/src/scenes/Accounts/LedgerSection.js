// PLACEHOLDER
const LedgerSection = () => null;

export default LedgerSection;
