import NetInfo from '@react-native-community/netinfo';

// Left alone, netinfo asks a Google host every minute whether the internet is there. Without that, only `isConnected` is true to fact.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Calls `listener(online)` now and at each change, until the function that it returns is called. */
export const watchConnection = (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));

export const isOnMobileData = async () => {
  const { type, details } = await NetInfo.fetch();
  // Another phone's hotspot is Wi-Fi. Only on Android does netinfo tell that it is expensive.
  return type === 'cellular' || Boolean(details?.isConnectionExpensive);
};
