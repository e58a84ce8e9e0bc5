export * from './endpoints';
export * from './matcher';
