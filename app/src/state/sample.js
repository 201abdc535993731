// PLACEHOLDER
export const useRemoveSampleFirst = () => async () => true;
