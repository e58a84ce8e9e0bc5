import { type InstitutionalFlow, SHARES_PER_LOT } from '@sanwen/core';
import { clampValue, getItem } from '../numbers';
import { BILLION } from '../profiles/profile';
import { createRandom } from '../random';
import type { Bar } from './bars';
import type { Timeline } from './timeline';

/** Institutional reports and market totals cover this many of the latest trading days. */
export const FLOW_DAY_COUNT = 70;

/** Investment trusts ignore smaller companies. */
const MIN_TRUST_MARKET_CAP = 4 * BILLION;

/**
 * Foreign net buying of the last 21 days, as a percentage of volume. The 20-day sum is negative
 * until the last day, which is also the third buying day in a row.
 */
const REVERSAL_PERCENTAGES = [
  -9, -14, 6, -11, -17, -4, 8, 3, -12, -19, -7, 5, -10, 9, -6, -13, -3, -8, 24, 37, 55,
];

/** Each investor's bias is autocorrelated, which produces streaks; foreign flow also follows the price. */
export function simulateFlows({ model, profile }: Timeline, bars: Bar[]): InstitutionalFlow[] {
  const { code, market, marketCap, flowReversalSign } = profile;
  if (market === 'emerging') return [];
  const random = createRandom(code, 'flows');
  const firstDate = getItem(model.days, -FLOW_DAY_COUNT).date;
  const reportedBars = bars.slice(-FLOW_DAY_COUNT).filter((bar) => bar.date >= firstDate);
  let foreignBias = random.drawNormal();
  let trustBias = random.drawNormal();

  const flows = reportedBars.map(({ date, close, referencePrice, volumeShares }) => {
    const priceSignal = clampValue((close / referencePrice - 1) / 0.015, -2, 2);
    foreignBias = random.drawNormal(0.85 * foreignBias, 0.4);
    trustBias = random.drawNormal(0.88 * trustBias + 0.05 * foreignBias, 0.45);
    const foreignVolumeRatio =
      0.4 * Math.tanh(random.drawNormal(foreignBias + priceSignal, 0.5) / 4);
    const isTrustActive = marketCap >= MIN_TRUST_MARKET_CAP && Math.abs(trustBias) > 0.2;
    const trustLots = isTrustActive ? (0.015 * trustBias * volumeShares) / SHARES_PER_LOT : 0;
    return {
      code,
      date,
      foreignNetShares: Math.round(foreignVolumeRatio * volumeShares),
      trustNetShares: Math.round(trustLots) * SHARES_PER_LOT,
      dealerNetShares: Math.round(random.drawNormal(0.008 * priceSignal, 0.015) * volumeShares),
    };
  });
  return flowReversalSign ? applyReversal(flows, reportedBars, flowReversalSign) : flows;
}

function applyReversal(flows: InstitutionalFlow[], bars: Bar[], sign: 1 | -1): InstitutionalFlow[] {
  const dayCount = REVERSAL_PERCENTAGES.length;
  const lowestVolume = Math.min(...bars.slice(-dayCount).map((bar) => bar.volumeShares));
  const reversalFlows = flows.slice(-dayCount).map((flow, index) => ({
    ...flow,
    foreignNetShares: Math.round(
      (sign * lowestVolume * getItem(REVERSAL_PERCENTAGES, index)) / 100,
    ),
    trustNetShares: sign * (Math.abs(flow.trustNetShares) + SHARES_PER_LOT),
  }));
  return [...flows.slice(0, -dayCount), ...reversalFlows];
}
