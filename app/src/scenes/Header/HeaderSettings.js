// PLACEHOLDER
const HeaderSettings = () => null;

export default HeaderSettings;
