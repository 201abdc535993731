export const hideSplash = () => document.getElementById('splash')?.remove();

/** The database's worker remembers a failure to open until the page is loaded again. */
export const relaunch = () => window.location.reload();
