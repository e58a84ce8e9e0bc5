export * from './endpoints';
export * from './products';
