// PLACEHOLDER
const DayHeader = () => null;

export default DayHeader;
