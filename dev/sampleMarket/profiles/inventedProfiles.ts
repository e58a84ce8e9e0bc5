import type { Market } from '@sanwen/core';
import { clampValue } from '../numbers';
import type { Random } from '../random';
import { drawCompanyIdentity, drawFundName } from './inventedNames';
import { BILLION, type SecurityProfile } from './profile';
import { FUND_STYLES } from './wellKnownFunds';

const FUND_PROBABILITY = 0.135;
const LOSS_PROBABILITY = { TWSE: 0.15, TPEx: 0.22, emerging: 0.4 };
const MEDIAN_MARKET_CAP = { TWSE: 8 * BILLION, TPEx: 3 * BILLION, emerging: 1.8 * BILLION };
const WEIGHTED_MARKETS: Market[] = ['TWSE', 'TWSE', 'TWSE', 'TPEx', 'TPEx', 'TPEx', 'emerging'];

type StyleName = keyof typeof FUND_STYLES;
const COMMON_FUND_STYLES: StyleName[] = ['index', 'highDividend', 'theme', 'bond'];
const GEARED_FUND_STYLES: StyleName[] = ['leveraged', 'inverse'];
const FUND_CODE_SUFFIXES: Partial<Record<StyleName, string>> = {
  bond: 'B',
  leveraged: 'L',
  inverse: 'R',
};

/** Draws a fund or a company. Its code and name may repeat an earlier draw's. */
export function drawSecurity(random: Random): SecurityProfile {
  if (random.drawBoolean(FUND_PROBABILITY)) return drawFund(random);
  const code = String(random.drawInteger(1103, 9962));
  const company = drawCompany(random, code, random.drawItem(WEIGHTED_MARKETS));
  const paysStockDividend = random.drawBoolean(0.06);
  if (!paysStockDividend) return company;
  const tradingDaysBeforeEnd = random.drawInteger(5, 240);
  return { ...company, shareEvent: { kind: 'ex_rights', factor: 0.952381, tradingDaysBeforeEnd } };
}

export function drawCompany(random: Random, code: string, market: Market): SecurityProfile {
  const isLossMaker = random.drawBoolean(LOSS_PROBABILITY[market]);
  const roe = clampValue(random.drawLogNormal(isLossMaker ? 0.05 : 0.095, 0.6), 0.02, 0.4);
  const pe = clampValue(random.drawLogNormal(19, 0.4), 6, 90);
  return {
    code,
    ...drawCompanyIdentity(random),
    market,
    kind: 'stock',
    business: {
      pe: isLossMaker ? null : pe,
      roe,
      netMargin: Math.min(random.drawLogNormal(0.8 * roe, 0.35), 0.4),
      payoutRatio: random.drawBoolean(isLossMaker ? 0.5 : 0.06) ? 0 : random.drawUniform(0.4, 0.85),
    },
    lastClose: clampValue(random.drawLogNormal(26, 0.35) * roe * pe, 6, 1500),
    marketCap: Math.min(
      random.drawLogNormal(MEDIAN_MARKET_CAP[market], 1.05),
      random.drawUniform(60, 140) * BILLION,
    ),
    yearlyGrowth: random.drawNormal(isLossMaker ? -0.1 : 0.5 * roe - 0.05, 0.08),
    beta: random.drawUniform(0.2, 0.75),
    volatility: random.drawUniform(0.011, 0.026),
    dividendsPerYear: random.drawBoolean(0.04) ? random.drawItem([2, 4] as const) : 1,
  };
}

function drawFund(random: Random): SecurityProfile {
  const isGeared = random.drawBoolean(0.08);
  const style = random.drawItem(isGeared ? GEARED_FUND_STYLES : COMMON_FUND_STYLES);
  return {
    code: `00${random.drawInteger(400, 999)}${FUND_CODE_SUFFIXES[style] ?? ''}`,
    name: drawFundName(random, style),
    nameEn: null,
    market: style === 'bond' ? 'TPEx' : 'TWSE',
    kind: 'etf',
    industry: null,
    business: null,
    lastClose: random.drawLogNormal(24, 0.4),
    marketCap: random.drawLogNormal(5 * BILLION, 1),
    dividendsPerYear: isGeared ? 0 : random.drawItem([1, 2, 4, 4, 12] as const),
    ...FUND_STYLES[style],
  };
}

/** One security of each kind that is neither a common stock nor an ETF. */
export function listMinorKinds(): SecurityProfile[] {
  const shared = {
    nameEn: null,
    market: 'TWSE',
    industry: null,
    business: null,
    marketCap: 2 * BILLION,
    dividendsPerYear: 1,
  } as const;
  const { bond, theme } = FUND_STYLES;
  return [
    {
      ...shared,
      ...bond,
      code: '5893A',
      name: '海岳金甲特',
      kind: 'preferred_stock',
      lastClose: 58,
    },
    { ...shared, ...bond, code: '01021T', name: '磐石R1', kind: 'reit', lastClose: 13 },
    { ...shared, ...theme, code: '020061', name: '北辰科技N', kind: 'etn', lastClose: 9 },
    { ...shared, ...theme, code: '9171', name: '南洋興-DR', kind: 'tdr', lastClose: 7 },
  ];
}
