const DOUBLE_TAP_MS = 300;

/**
 * Wait for this before an edit that takes a row out of its list. A control ignores taps while its handler runs, whereas the row that
 * moved up into its place would take the second tap of a double tap, and another deadline would be closed or moved unseen.
 */
export const outlastDoubleTap = () => new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_MS));
