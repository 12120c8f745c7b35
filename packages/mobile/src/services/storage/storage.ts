import AsyncStorage from '@react-native-async-storage/async-storage';

export interface Storage {
  get(key: string): Promise<string | null>;
  /** The texts of all keys that begin with `prefix`, without their backups. */
  getAll(prefix: string): Promise<string[]>;
  set(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export const isUnder = (prefix: string, key: string) =>
  key.startsWith(prefix) && !/\.backup\.\d+$/.test(key);

let keyPrefix = '';

/** Keeps all that is stored apart from the app's own data, on an origin that they may share. */
export function setKeyPrefix(prefix: string) {
  keyPrefix = prefix;
}

export const fullKey = (key: string) => keyPrefix + key;

export const deviceStorage: Storage = {
  get: (key) => AsyncStorage.getItem(fullKey(key)),
  async getAll(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => isUnder(fullKey(prefix), key));
    return (await AsyncStorage.multiGet(keys)).flatMap(([, text]) => text ?? []);
  },
  set: (key, text) => AsyncStorage.setItem(fullKey(key), text),
  remove: (key) => AsyncStorage.removeItem(fullKey(key)),
};
