// PLACEHOLDER
const LinkDeviceContact = () => null;

export default LinkDeviceContact;
