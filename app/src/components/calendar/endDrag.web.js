/** Call it as a drag ends. One with a mouse would otherwise go on to click the row that it began on. */
export const endDrag = () => {
  const swallow = (event) => event.stopPropagation();
  window.addEventListener('click', swallow, true);
  setTimeout(() => window.removeEventListener('click', swallow, true));
};
