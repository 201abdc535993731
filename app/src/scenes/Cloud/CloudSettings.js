// PLACEHOLDER
const CloudSettings = () => null;

export default CloudSettings;
