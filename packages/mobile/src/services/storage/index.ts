export { keepStored, type Keeper, type KeptValue } from './keep-stored';
export { mergeEntries, type Versions } from './merge';
export { retireKey } from './retire-key';
export { deviceStorage, setKeyPrefix } from './storage';
export type { Problem } from './stored-value';
