// PLACEHOLDER
export const listOutOfStep = async () => [];
