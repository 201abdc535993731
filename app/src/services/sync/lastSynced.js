// PLACEHOLDER
export const lastSyncedAt = async () => null;
