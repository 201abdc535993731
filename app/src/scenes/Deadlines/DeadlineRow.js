// PLACEHOLDER
const DeadlineRow = () => null;

export default DeadlineRow;
