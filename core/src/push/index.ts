export * from './endpoints';
export * from './target';
