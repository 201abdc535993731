// What belongs to this device alone, and is read outside the store's transactions.
import AsyncStorage from '@react-native-async-storage/async-storage';

const listeners = new Set();

export const readSetting = async (name) => JSON.parse(await AsyncStorage.getItem(name));

/** Null removes it. */
export const writeSetting = async (name, value) => {
  await (value === null ? AsyncStorage.removeItem(name) : AsyncStorage.setItem(name, JSON.stringify(value)));
  listeners.forEach((listener) => listener(name, value));
};

export const onSettingChange = (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};
