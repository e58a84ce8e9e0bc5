import type { RankingFilters, RankingType } from './filters';
import type { MarketStock } from './marketStock';
import { sortRowsDescending } from './ordering';
import type { RankingRow } from './replies';

const RANKING_ROW_LIMIT = 50;

export function isStreakRanking(type: RankingType): boolean {
  return type === 'buy_streak' || type === 'sell_streak';
}

/** Returns 1 for a ranking of buying and -1 for a ranking of selling. */
function getRankingSign(type: RankingType): 1 | -1 {
  return type === 'net_buy' || type === 'buy_streak' ? 1 : -1;
}

/** Net rankings order by the window's total. Streak rankings order by length, then by that total. */
export function buildRanking(stocks: MarketStock[], filters: RankingFilters): RankingRow[] {
  const sign = getRankingSign(filters.type);
  const candidates = [];
  for (const { quote, kind, activity } of stocks) {
    const { streak, totals } = activity[filters.investor];
    const total = totals[filters.window];
    if (!total || (kind === 'etf' && filters.etfs === 'exclude')) continue;
    const totalScore = sign * (filters.metric === 'lots' ? total.netShares : total.netAmount);
    const score = isStreakRanking(filters.type) ? sign * streak.streakDays : totalScore;
    if (score > 0) candidates.push({ code: quote.code, score, totalScore, quote, total, streak });
  }
  return sortRowsDescending(
    candidates,
    (candidate) => candidate.score,
    (candidate) => candidate.totalScore,
  )
    .slice(0, RANKING_ROW_LIMIT)
    .map(({ quote, total, streak }, index) => ({
      rank: index + 1,
      ...quote,
      ...total,
      ...streak,
    }));
}
