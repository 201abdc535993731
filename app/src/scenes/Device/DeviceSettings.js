// PLACEHOLDER
const DeviceSettings = () => null;

export default DeviceSettings;
