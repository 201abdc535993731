// A phone whose every native module answers, and does nothing. Hermes reads this file as it is, ahead of the release bundle.
/* global global */
var anything = new Proxy(function () {}, {
  get: (_, key) =>
    key === 'then' ? undefined : key === Symbol.toPrimitive ? () => '' : key === Symbol.iterator ? [][Symbol.iterator].bind([]) : anything,
  apply: () => anything,
  construct: () => anything,
});

var nothing = () => {};

Object.assign(global, {
  RN$Bridgeless: true,
  RN$registerCallableModule: nothing,
  nativeModuleProxy: anything,
  nativeFabricUIManager: anything,
  nativeLoggingHook: nothing,
  __nativeComponentRegistry__hasComponent: () => true,
  __OPSQLiteProxy: anything,
  Intl: anything,
  requestAnimationFrame: nothing,
  requestIdleCallback: nothing,
});
