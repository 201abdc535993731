// A phone moves its own focus between screens, and its return key only puts the keyboard away. See keyboard.web.js.
export const useScreenFocus = () => {};

export const enterPresses = () => undefined;

export const STEPS_BY_ARROWS = {};
