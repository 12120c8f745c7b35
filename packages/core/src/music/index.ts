export * from './pitch';
export * from './scales';
export * from './spelling';
