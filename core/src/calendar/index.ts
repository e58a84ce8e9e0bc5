export * from './dateRange';
export * from './endpoints';
export * from './events';
export * from './exchangeEvents';
export * from './tradingCalendar';
