// On a phone a gesture cancels the press that it began in. See endDrag.web.js.
export const endDrag = () => {};
