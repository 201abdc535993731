/** Long work awaits this between its steps, so that touches and timers get their turn. */
export const letOthersRun = () => new Promise((resolve) => setImmediate(resolve));
