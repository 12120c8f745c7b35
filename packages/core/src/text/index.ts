export * from './format';
export * from './parse-value';
export * from './examples';
