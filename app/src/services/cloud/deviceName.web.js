import { t } from '@lingui/core/macro';

// A user agent also names those that it descends from, so the first match counts.
const BROWSERS = {
  'Microsoft Edge': /Edg(A|iOS)?\//,
  Opera: /OPR\//,
  'Samsung Internet': /SamsungBrowser/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEMS = { Windows: /Windows/, iOS: /iPhone|iPad/, macOS: /Macintosh/, Android: /Android/, 'Chrome OS': /CrOS/, Linux: /Linux/ };

const nameAmong = (signs) => Object.keys(signs).find((name) => signs[name].test(navigator.userAgent));

export const defaultServer = () => window.location.origin;

export const allowsPlainHttp = () => __DEV__;

export const deviceLabel = () => {
  const [browser, system] = [nameAmong(BROWSERS) ?? t`Browser`, nameAmong(SYSTEMS)];
  return system ? t`${browser} on ${system}` : browser;
};
