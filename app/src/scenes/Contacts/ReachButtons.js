// PLACEHOLDER
const ReachButtons = () => null;

export default ReachButtons;
