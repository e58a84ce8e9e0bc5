export { loadSampleMarket, type SampleMarketOptions } from './loadSampleMarket';
export { SAMPLE_CODES } from './profiles/scenarios';
export { getLatestClosedWeekday } from './tradingCalendar';
