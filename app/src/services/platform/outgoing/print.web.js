let frame;

/** The page is printed from a frame of its own, so the planner around it is not. */
export const printHtml = async ({ html, name }) => {
  // Some browsers return from print() with the dialog still open, so a frame stays until the next takes its place.
  frame?.remove();
  const own = Object.assign(document.createElement('iframe'), { title: name, srcdoc: html, tabIndex: -1, ariaHidden: 'true' });
  frame = own;
  own.sandbox = 'allow-same-origin allow-modals';
  own.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    own.onload = resolve;
    document.body.append(own);
  });
  own.contentWindow.print();
};
