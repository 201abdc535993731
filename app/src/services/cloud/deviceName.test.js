import { deviceLabel } from './deviceName.web';

test.each([
  ['Microsoft Edge on Windows', '(Windows NT 10.0; Win64; x64) AppleWebKit/537.36 Chrome/131.0.0.0 Safari/537.36 Edg/131.0.0.0'],
  ['Chrome on Android', '(Linux; Android 10; K) AppleWebKit/537.36 Chrome/131.0.0.0 Mobile Safari/537.36'],
  ['Chrome on iOS', '(iPhone; CPU iPhone OS 18_1 like Mac OS X) AppleWebKit/605.1.15 CriOS/131.0 Mobile/15E148 Safari/604.1'],
  ['Safari on macOS', '(Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 Version/18.1 Safari/605.1.15'],
  ['Firefox on Linux', '(X11; Linux x86_64; rv:133.0) Gecko/20100101 Firefox/133.0'],
  ['Browser', ''],
])('a browser calls itself %s', (label, rest) => {
  Object.defineProperty(global, 'navigator', { value: { userAgent: `Mozilla/5.0 ${rest}` }, configurable: true });
  expect(deviceLabel()).toBe(label);
});
