// What the phones' Hermes has, and its last command-line build lacks. That build reads this file as it is.
/* eslint-disable no-extend-native */
var global = globalThis;

[Array.prototype, String.prototype, Object.getPrototypeOf(Uint8Array.prototype)].forEach((prototype) =>
  Object.defineProperty(prototype, 'at', {
    value(index) {
      return this[index < 0 ? this.length + index : index];
    },
  })
);

Object.defineProperty(Array.prototype, 'toReversed', {
  value() {
    return this.slice().reverse();
  },
});

Symbol.asyncIterator = Symbol('Symbol.asyncIterator');

Promise.allSettled = (all) =>
  Promise.all(
    Array.from(all, (each) =>
      Promise.resolve(each).then(
        (value) => ({ status: 'fulfilled', value }),
        (reason) => ({ status: 'rejected', reason })
      )
    )
  );

global.TextEncoder = function () {};
global.TextEncoder.prototype.encode = function (text = '') {
  var binary = unescape(encodeURIComponent(text));
  var bytes = new Uint8Array(binary.length);
  for (var at = 0; at < binary.length; at++) bytes[at] = binary.charCodeAt(at);
  return bytes;
};

global.queueMicrotask = (job) => Promise.resolve().then(job);
