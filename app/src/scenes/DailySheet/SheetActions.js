// PLACEHOLDER
const SheetActions = () => null;

export default SheetActions;
