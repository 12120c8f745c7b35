export { fromBrowserFile } from './browser-file';
export { pickFile } from './pick-file';
export { shareFile } from './share-file';
export { NoRoomError, type PickedFile } from './types';
