export const hideSplash = () => document.getElementById('splash')?.remove();

/** The database's worker remembers a failure to open until the page is loaded again. */
export const relaunch = () => window.location.reload();

const asking = new AbortController();

/** For a reload that loses nothing. */
export const closeUnasked = () => asking.abort();

/** Has the browser ask before the tab is closed or reloaded, until the function that it returns is called. */
export const askBeforeClosing = () => {
  const ask = (event) => event.preventDefault();
  window.addEventListener('beforeunload', ask, { signal: asking.signal });
  return () => window.removeEventListener('beforeunload', ask);
};
