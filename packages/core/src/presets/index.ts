export * from './factory';
export * from './names';
export * from './preset';
export * from './read-presets';
export * from './starts';
