export * from './eq-effect';
export type { NoteShare } from './estimate';
export type { Limit, Work } from './passage-player';
export { guessAutoGainDb } from './typical-music';
