// PLACEHOLDER
const DayHolds = () => null;

export default DayHolds;
