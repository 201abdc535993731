// A browser compiles its code, and each statement costs it half a millisecond.
export const PACE = 5;
