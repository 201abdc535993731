// PLACEHOLDER
export const useDeviceSync = () => {};
