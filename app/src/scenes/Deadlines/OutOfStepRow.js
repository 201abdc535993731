// PLACEHOLDER
const OutOfStepRow = () => null;

export default OutOfStepRow;
