export const calendar = {
  title: 'Calendar',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  today: 'Today',
  closed: 'Closed',
  filterLabel: 'Kind of event',
  filters: {
    all: 'All',
    conference: 'Conferences',
    ex_dividend: 'Ex-dividend',
    futures_settlement: 'Settlement',
    holiday: 'Holidays',
  },
  watchlistOnly: 'Watchlist only',
  signInForWatchlist: 'Sign in to see only your watchlist’s events.',
  counts: {
    holiday: 'Market closed',
    futures_settlement: 'Futures settlement',
    conference_one: '{{count}} conference',
    conference_other: '{{count}} conferences',
    ex_dividend: '{{count}} ex-dividend',
  },
  sections: {
    market: 'Market',
    conferences: 'Conferences · Taipei time',
    continuing: 'Conferences that began earlier',
    exDividend: 'Ex-dividend · cash per share',
  },
  empty: {
    title: 'No events on this day',
    filteredTitle: 'No matching events on this day',
    next: 'Go to {{date}}',
  },
  cashAmount: 'NT${{amount}}',
  event: {
    conference: '{{code}} {{name}} investor conference',
    ex_dividend: '{{code}} {{name}} ex-dividend',
    taipeiTime: '{{time}} Taipei time',
    runsUntil: 'Runs until {{date}}.',
    cashDividend:
      'Cash dividend of NT${{amount}} a share. Shares bought from this day on don’t receive it.',
    settlement:
      'The monthly contract settles on the third Wednesday, or on the next trading day if the market is closed.',
    postponed: 'Postponed from {{date}}, when the market is closed.',
    holiday: 'No trading on TWSE or TPEx.',
    add: 'Add to calendar',
    openStock: 'Open {{code}}',
  },
  results: {
    added: 'Added to your calendar',
    permission_denied: 'Calendar permission was denied, so the event wasn’t added.',
    no_writable_calendar:
      'This phone has no calendar that accepts events. Add one in your calendar app.',
    failed: 'The event couldn’t be added. Please try again.',
  },
  openSettings: 'Settings',
};
