export * from './dividendProfile';
export * from './endpoints';
export * from './healthPremium';
export * from './inputs';
export * from './position';
export * from './schemas';
