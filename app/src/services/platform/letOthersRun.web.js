// A hidden tab's timers are slowed to one a second or less; its messages are not.
export const letOthersRun = () =>
  new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
