import { type DailyPrice, SHARES_PER_LOT } from '@sanwen/core';
import { BILLION } from '../profiles/profile';
import { createRandom } from '../random';
import type { DailyClose } from './closes';
import { createPriceGrid } from './tickSizes';
import type { Timeline } from './timeline';

const ACTIVITY_PERSISTENCE = 0.85;

export interface Bar extends DailyPrice {
  referencePrice: number;
}

/** Adds an open, a range and a volume to each close. Larger moves trade more. */
export function simulateBars(timeline: Timeline, closes: DailyClose[]): Bar[] {
  const { code, market, marketCap, lastClose, volatility, beta } = timeline.profile;
  const random = createRandom(code, 'bars');
  const { limitPrice } = createPriceGrid(timeline.profile);
  const typicalMove = Math.hypot(volatility, 0.01 * beta);
  // A smaller share of a larger company changes hands each day.
  const turnoverRate = (market === 'emerging' ? 0.002 : 0.018) * (marketCap / BILLION) ** -0.19;
  const typicalVolume = (turnoverRate * marketCap) / lastClose;
  let logActivity = 0;

  return closes.map(({ day: { date, priceLimit }, close, referencePrice }) => {
    const dayReturn = close / referencePrice - 1;
    const openingGap = random.drawNormal(0.35 * dayReturn, 0.3 * typicalMove);
    const open = limitPrice(referencePrice * (1 + openingGap), referencePrice, priceLimit);
    const high = Math.max(open, close) * (1 + random.drawUniform(0, 0.6 * typicalMove));
    const low = Math.min(open, close) * (1 - random.drawUniform(0, 0.6 * typicalMove));
    logActivity = random.drawNormal(ACTIVITY_PERSISTENCE * logActivity, 0.2);
    const activity = Math.exp(logActivity) * (0.7 + (0.4 * Math.abs(dayReturn)) / typicalMove);
    const volume = typicalVolume * activity * timeline.getAdjustment(date);
    return {
      code,
      date,
      open: market === 'emerging' ? null : open,
      high: limitPrice(high, referencePrice, priceLimit),
      low: limitPrice(low, referencePrice, priceLimit),
      close,
      volumeShares: Math.max(SHARES_PER_LOT, Math.round(volume)),
      referencePrice,
    };
  });
}
