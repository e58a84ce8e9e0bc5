export * from './endpoints';
export * from './header';
