import {
  BOLLINGER_BANDS,
  FLOW_VERDICT_DAYS,
  HEALTH_VERDICT_MINIMUMS,
  KD_SETTINGS,
  MACD_SETTINGS,
  NEW_STREAK_DAYS,
  PE_HISTORY_START_YEAR,
  RECENT_RANGE_TRADING_DAYS,
  RSI_SETTINGS,
  SHARES_PER_LOT,
  SHORT_PE_HISTORY_DAYS,
  TEN_YEAR_TRADING_DAYS,
  VALUATION_PERCENTILES,
} from '@sanwen/core';
import { formatNumber } from '@/utils/numberFormat';

export const methodology = {
  title: 'How figures are computed',
  subtitle: 'Every rule and data source',
  tabs: { verdicts: 'Verdicts', figures: 'Figures', sources: 'Sources' },
  titles: {
    prices: 'Prices',
    technicals: 'Technical indicators',
    income: 'Revenue and dividends',
    market: 'Market reports',
    sources: 'Official public data',
    coverage: 'Updates and coverage',
  },
  verdictRules: {
    cheap: `Percentile ${VALUATION_PERCENTILES.cheap} or lower`,
    fair: 'In between',
    expensive: `Percentile ${VALUATION_PERCENTILES.expensive} or higher`,
    buying: 'Foreign and trusts net bought',
    selling: 'Foreign and trusts net sold',
    mixed: 'Anything else',
    strong: `${HEALTH_VERDICT_MINIMUMS.strong} or more checks passed`,
    average: `${HEALTH_VERDICT_MINIMUMS.average} to ${HEALTH_VERDICT_MINIMUMS.strong - 1} passed`,
    weak: `Fewer than ${HEALTH_VERDICT_MINIMUMS.average} passed`,
  },
  definitions: {
    valuation: [
      {
        term: 'P/E percentile',
        text: `The share of earlier trading days on which the stock’s P/E was lower than today’s. It goes back as far as ${PE_HISTORY_START_YEAR}; each page shows its own first date.`,
      },
      {
        term: 'Losses',
        text: 'A company making a loss has no P/E. Those days are left out of the comparison, and without a P/E today the chip reads “n/a”.',
      },
      {
        term: 'Short history',
        text: `With fewer than ${SHORT_PE_HISTORY_DAYS} days to compare, the result is marked and stays out of the Pro lists.`,
      },
    ],
    institutions: [
      {
        term: 'Net buying',
        text: `Shares bought minus shares sold. The verdict adds up the last ${FLOW_VERDICT_DAYS} trading days, separately for foreign investors and investment trusts. Dealers are shown but don’t count toward it.`,
      },
      {
        term: 'Lots',
        text: `One lot is ${formatNumber(SHARES_PER_LOT)} shares. We add up exact shares, so less than a lot still counts and shows as “<1”.`,
      },
    ],
    health: [
      {
        term: 'Periods',
        text: 'Each company is checked on its own latest statement. Statements are year-to-date, so a single quarter is one filing minus the one before.',
      },
      {
        term: 'No data',
        text: 'A check that lacks a figure is labelled “no data” and counts as failed.',
      },
      {
        term: 'Financial and emerging companies',
        text: 'Banks and insurers don’t report several of these figures, and emerging companies file twice a year. They show their count without a verdict, because “weak” would mislead.',
      },
    ],
    prices: [
      {
        term: 'Adjusted history',
        text: 'Past prices are adjusted for splits, par changes, capital reductions, stock dividends and rights issues. Cash dividends are shown separately and don’t adjust them.',
      },
      {
        term: 'Daily change',
        text: 'Measured from the reference price, so the dividend itself doesn’t look like a fall on the ex-dividend day.',
      },
      {
        term: 'Highs and lows',
        text: `The ${RECENT_RANGE_TRADING_DAYS}-day and ten-year ranges use intraday prices. Ten years is ${formatNumber(TEN_YEAR_TRADING_DAYS)} trading days; a shorter history is marked.`,
      },
      { term: 'Ten-year position', text: '(Close − low) ÷ (high − low).' },
      {
        term: 'Yearly return and yield',
        text: 'The year’s price change and its cash dividends, each divided by the previous year’s last close. The listing year has no return.',
      },
    ],
    technicals: [
      {
        term: 'Moving averages',
        text: 'Simple averages of adjusted closes. Days on which the stock didn’t trade are skipped.',
      },
      {
        term: 'Bollinger bands',
        text: `The ${BOLLINGER_BANDS.period}-day average, plus and minus ${BOLLINGER_BANDS.deviations} population standard deviations.`,
      },
      {
        term: `RSI (${RSI_SETTINGS.period})`,
        text: `Uses Wilder’s smoothing. ${RSI_SETTINGS.overbought} or more is overbought; ${RSI_SETTINGS.oversold} or less is oversold.`,
      },
      {
        term: `KD (${KD_SETTINGS.period}, ${KD_SETTINGS.smoothing}, ${KD_SETTINGS.smoothing})`,
        text: `Where the close sits in its ${KD_SETTINGS.period}-day range, smoothed. ${KD_SETTINGS.overbought} or more is the high zone; ${KD_SETTINGS.oversold} or less is the low zone.`,
      },
      {
        term: `MACD (${MACD_SETTINGS.fastPeriod}, ${MACD_SETTINGS.slowPeriod}, ${MACD_SETTINGS.signalPeriod})`,
        text: 'The gap between a fast and a slow exponential average of closes, shown as above or below its signal line.',
      },
    ],
    income: [
      {
        term: 'Monthly revenue',
        text: 'A month stays blank until it is filed, and a correction replaces the earlier figure. January and February are also shown together, because Lunar New Year moves between them.',
      },
      {
        term: 'Dividend year',
        text: 'A dividend belongs to the year of its ex-dividend date, not the year in which it was earned.',
      },
      {
        term: 'Dividend calculator',
        text: 'Twelve months of your target ÷ the yearly dividend per share, rounded up to whole shares and lots. It fills in the stock’s latest full year of payouts; future ones may differ.',
      },
    ],
    market: [
      {
        term: 'Streaks',
        text: `Consecutive trading days of net buying, or of net selling. A day at zero ends one. A streak is new on the day it reaches ${NEW_STREAK_DAYS}.`,
      },
      {
        term: 'Industry money flow',
        text: 'An estimate: institutions’ net shares × that day’s close, for common stocks only.',
      },
      { term: 'Advancing and declining', text: 'Counts stocks, not warrants.' },
      {
        term: 'Futures settlement',
        text: 'The third Wednesday of the month, or the next trading day if the market is closed.',
      },
    ],
    coverage: [
      {
        term: 'After each close',
        text: 'Data updates in the evening of every trading day. Prices are not live. Each screen shows its data’s date, in Taipei time.',
      },
      {
        term: 'What is covered',
        text: 'Stocks, ETFs, ETNs, REITs, preferred shares and depositary receipts on TWSE, TPEx and the emerging board. Warrants are left out.',
      },
      {
        term: 'Emerging stocks',
        text: 'They show the day’s average price instead of a close, and have no P/E or institutional figures here.',
      },
      {
        term: 'Gaps',
        text: 'Missing data is never drawn as zero. A suspended or delisted stock shows its last close, with that date.',
      },
    ],
  },
  sources: {
    twse: {
      name: 'Taiwan Stock Exchange',
      detail: 'The index, and listed stocks’ prices, P/E, institutional trading and dividends',
    },
    tpex: {
      name: 'Taipei Exchange',
      detail: 'The same for TPEx stocks, and emerging stocks’ prices',
    },
    mops: {
      name: 'Market Observation Post System',
      detail: 'Financial statements, monthly revenue and investor conferences',
    },
  },
};
