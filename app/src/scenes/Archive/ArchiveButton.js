// PLACEHOLDER
const ArchiveButton = () => null;

export default ArchiveButton;
