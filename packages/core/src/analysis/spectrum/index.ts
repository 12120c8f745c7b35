export * from './analyser';
export * from './grid';
export * from './peaks';
export { smoothSpectrum } from './smooth';
