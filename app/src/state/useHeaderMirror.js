// PLACEHOLDER
export const useHeaderMirror = () => {};
