// PLACEHOLDER
const DeadlinesSection = () => null;

export default DeadlinesSection;
