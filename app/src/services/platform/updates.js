// A phone's app is updated by its store. See updates.web.js.
export const onUpdateReady = () => () => {};
