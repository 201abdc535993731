import './english';

// A phone has this, and Node does not.
global.requestIdleCallback = (callback) => setImmediate(callback);
