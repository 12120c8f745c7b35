export { keepStored, type Keeper } from './keep-stored';
export { mergeEntries } from './merge-entries';
