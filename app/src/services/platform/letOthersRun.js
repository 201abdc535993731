/**
 * Long work awaits this between its steps, so that touches and timers get their turn. React Native's `setImmediate` is a microtask,
 * which lets nothing in, and Android holds back `setTimeout` while the app is out of sight.
 */
export const letOthersRun = () => new Promise((resolve) => requestIdleCallback(resolve));
