import Bowser from 'bowser';

export const defaultServer = () => window.location.origin;

export const allowsPlainHttp = () => __DEV__;

export const deviceLabel = () => {
  const { browser, os } = Bowser.parse(navigator.userAgent);
  return [browser.name || 'Browser', os.name].filter(Boolean).join(' on ');
};
