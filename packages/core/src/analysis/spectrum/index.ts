export * from './grid';
export * from './peaks';
