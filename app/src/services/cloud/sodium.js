import sodium, { loadSumoVersion, ready } from 'react-native-libsodium';

// Both calls do nothing on a phone. Under Node the package runs on WebAssembly, where only the sumo build has Argon2id.
loadSumoVersion();

export const loadSodium = async () => {
  await ready;
  return sodium;
};
