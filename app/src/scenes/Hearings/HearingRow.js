// PLACEHOLDER
const HearingRow = () => null;

export default HearingRow;
