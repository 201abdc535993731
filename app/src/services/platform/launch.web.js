export const hideSplash = () => document.getElementById('splash')?.remove();

/** The database's worker remembers a failure to open until the page is loaded again. */
export const relaunch = () => window.location.reload();

/** Has the browser ask before the tab is closed or reloaded, until the function that it returns is called. */
export const askBeforeClosing = () => {
  const ask = (event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};
