export * from './account';
export * from './contactEmail';
export * from './endpoints';
export * from './signIn';
export * from './webAuthn';
