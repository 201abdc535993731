/** The browser build writes no files of its own. */
export const removeSpentFiles = async () => {};
