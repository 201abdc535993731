// PLACEHOLDER
export const registerBackgroundSync = () => {};
