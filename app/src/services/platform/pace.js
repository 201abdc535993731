/** How many of its usual portions long work takes at a time. Hermes interprets its code, so one is all that a screen can wait for. */
export const PACE = 1;
