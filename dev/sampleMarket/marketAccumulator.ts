/** Derives the index and each board's totals from the simulated securities. */
import type { IndexDay, InstitutionalFlow, IsoDate, Market, MarketTotals } from '@sanwen/core';
import type { MarketModel } from './marketModel';
import { getItem, roundToCents } from './numbers';
import type { Bar } from './simulation/bars';
import { FLOW_DAY_COUNT } from './simulation/flows';
import type { Timeline } from './simulation/timeline';

class DaySums {
  marketCap = 0;
  referenceMarketCap = 0;
  turnover = 0;
  advancers = 0;
  decliners = 0;
  unchanged = 0;
  foreign = 0;
  trust = 0;
  dealer = 0;
}

export class MarketAccumulator {
  private readonly sumsByMarket: Record<Market, Map<IsoDate, DaySums>> = {
    TWSE: new Map(),
    TPEx: new Map(),
    emerging: new Map(),
  };

  constructor(private readonly model: MarketModel) {}

  /** `flows` covers the last of `bars`, day for day. */
  addStock(timeline: Timeline, bars: Bar[], flows: InstitutionalFlow[]): void {
    const { market, marketCap, lastClose } = timeline.profile;
    for (const { date, close, referencePrice, volumeShares } of bars) {
      const sums = this.getSums(market, date);
      const shareCount = (marketCap / lastClose) * timeline.getAdjustment(date);
      sums.marketCap += shareCount * close;
      sums.referenceMarketCap += shareCount * referencePrice;
      sums.turnover += volumeShares * close;
      if (close > referencePrice) sums.advancers++;
      else if (close < referencePrice) sums.decliners++;
      else sums.unchanged++;
    }
    flows.forEach((flow, index) => {
      const sums = this.getSums(market, flow.date);
      const { close } = getItem(bars, index - flows.length);
      sums.foreign += flow.foreignNetShares * close;
      sums.trust += flow.trustNetShares * close;
      sums.dealer += flow.dealerNetShares * close;
    });
  }

  /** Chains the cap-weighted daily returns of the TWSE stocks. */
  listIndexDays(): IndexDay[] {
    let level = 1;
    const days = this.model.days.map(({ date }) => {
      const sums = this.getSums('TWSE', date);
      level *= sums.marketCap / sums.referenceMarketCap;
      return { date, level, sums };
    });
    const scale = this.model.endIndexLevel / level;
    const firstReportDate = getItem(days, -FLOW_DAY_COUNT).date;
    return days.map(({ date, level, sums }) => ({
      date,
      close: roundToCents(level * scale),
      turnoverTwd: date >= firstReportDate ? Math.round(sums.turnover) : null,
      foreignNetTwd: date >= firstReportDate ? Math.round(sums.foreign) : null,
    }));
  }

  listMarketTotals(): MarketTotals[] {
    return this.model.days.slice(-FLOW_DAY_COUNT).flatMap(({ date }) =>
      (['TWSE', 'TPEx'] as const).map((market) => {
        const sums = this.getSums(market, date);
        return {
          date,
          market,
          advancers: sums.advancers,
          decliners: sums.decliners,
          unchanged: sums.unchanged,
          foreignNetTwd: Math.round(sums.foreign),
          trustNetTwd: Math.round(sums.trust),
          dealerNetTwd: Math.round(sums.dealer),
        };
      }),
    );
  }

  private getSums(market: Market, date: IsoDate): DaySums {
    let sums = this.sumsByMarket[market].get(date);
    if (!sums) {
      sums = new DaySums();
      this.sumsByMarket[market].set(date, sums);
    }
    return sums;
  }
}
