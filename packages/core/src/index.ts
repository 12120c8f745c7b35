export * from './analysis/spectrum';
export * from './analysis/key';
export * from './dsp';
export * from './graph';
export * from './math';
export * from './music';
export * from './state';
export * from './text';
