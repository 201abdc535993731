// As on iOS: a listener starts the probe of an outside host unless `configure` has turned it off, after which
// `isInternetReachable` is always false.
const listeners = new Set();
let shouldProbe = () => true;

export const network = {
  isConnected: true,
  type: 'wifi',
  probed: false,
  set(isConnected) {
    network.isConnected = isConnected;
    listeners.forEach((listener) => listener({ isConnected, isInternetReachable: false }));
  },
};

export default {
  configure: ({ reachabilityShouldRun = () => true }) => {
    shouldProbe = reachabilityShouldRun;
    listeners.clear();
  },
  fetch: async () => ({ type: network.type, isConnected: network.isConnected, details: { isConnectionExpensive: network.type === 'cellular' } }),
  addEventListener: (listener) => {
    network.probed ||= shouldProbe();
    listeners.add(listener);
    listener({ isConnected: network.isConnected, isInternetReachable: false });
    return () => listeners.delete(listener);
  },
};
