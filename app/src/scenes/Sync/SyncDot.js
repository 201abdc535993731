// PLACEHOLDER
const SyncDot = () => null;

export default SyncDot;
