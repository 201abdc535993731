import DeviceContacts from './DeviceContacts';

export default { DeviceContacts };
