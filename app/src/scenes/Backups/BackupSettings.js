// PLACEHOLDER
const BackupSettings = () => null;

export default BackupSettings;
