// PLACEHOLDER
export const useSyncSchedule = () => {};
