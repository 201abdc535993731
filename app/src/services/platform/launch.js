import BootSplash from 'react-native-bootsplash';

export const hideSplash = () => BootSplash.hide({ fade: true });

/** On a phone, opening the store again is enough. */
export const relaunch = (openAgain) => openAgain();

/** A phone gives no chance to ask before the app is closed. */
export const askBeforeClosing = () => () => {};

export const closeUnasked = () => {};
