// PLACEHOLDER
const OverdueDeadlines = () => null;

export default OverdueDeadlines;
