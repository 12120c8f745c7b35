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

export const deviceStorage: Storage = {
  get: (key) => AsyncStorage.getItem(key),
  async getAll(prefix) {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => isUnder(prefix, key));
    return (await AsyncStorage.multiGet(keys)).flatMap(([, text]) => text ?? []);
  },
  set: (key, text) => AsyncStorage.setItem(key, text),
  remove: (key) => AsyncStorage.removeItem(key),
};
