export * from './chord-names';
export * from './chord-types';
export * from './chords';
export * from './pitch';
export * from './scales';
export * from './spelling';
export * from './wheel';
