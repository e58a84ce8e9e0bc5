import type { IsoDate } from '@sanwen/core';
import { BILLION, type SecurityProfile } from './profile';

type FundStyle = Pick<SecurityProfile, 'beta' | 'yearlyGrowth' | 'volatility' | 'dividendYield'>;

/** A fund follows the simulated index by `beta`; `yearlyGrowth` comes on top of that. */
export const FUND_STYLES = {
  index: { beta: 1, yearlyGrowth: 0, volatility: 0.001, dividendYield: 0.02 },
  highDividend: { beta: 0.6, yearlyGrowth: -0.015, volatility: 0.004, dividendYield: 0.07 },
  theme: { beta: 0.85, yearlyGrowth: 0, volatility: 0.007, dividendYield: 0.03 },
  bond: { beta: -0.05, yearlyGrowth: -0.015, volatility: 0.004, dividendYield: 0.045 },
  leveraged: { beta: 2, yearlyGrowth: -0.03, volatility: 0.001 },
  inverse: { beta: -1, yearlyGrowth: -0.04, volatility: 0.0005 },
} satisfies Record<string, FundStyle>;

type FundRow = [
  code: string,
  name: string,
  nameEn: string,
  style: keyof typeof FUND_STYLES,
  close: number,
  assetBillions: number,
  dividendsPerYear: SecurityProfile['dividendsPerYear'],
  listedDate: IsoDate,
];

const FUNDS: FundRow[] = [
  ['0050', '元大台灣50', 'Yuanta Taiwan 50', 'index', 104, 1900, 2, '2003-06-30'],
  ['0056', '元大高股息', 'Yuanta High Dividend', 'highDividend', 52, 700, 4, '2007-12-26'],
  ['00878', '國泰永續高股息', 'Cathay ESG Dividend', 'highDividend', 32, 580, 4, '2020-07-20'],
  ['00919', '群益台灣精選高息', 'Capital Dividend', 'highDividend', 30, 520, 4, '2022-10-20'],
  ['006208', '富邦台50', 'Fubon Taiwan 50', 'index', 238, 430, 2, '2012-07-17'],
  ['00929', '復華台灣科技優息', 'Fuh Hwa Tech', 'highDividend', 28, 150, 12, '2023-06-09'],
  ['00679B', '元大美債20年', 'Yuanta US Treasury 20+', 'bond', 26, 190, 4, '2017-01-17'],
  ['00631L', '元大台灣50正2', 'Yuanta Taiwan 50 Bull 2X', 'leveraged', 35, 180, 0, '2014-10-31'],
  ['00632R', '元大台灣50反1', 'Yuanta Taiwan 50 Bear 1X', 'inverse', 10, 25, 0, '2014-10-31'],
];

export function listWellKnownFunds(): SecurityProfile[] {
  return FUNDS.map((row) => {
    const [code, name, nameEn, style, lastClose, assetBillions, dividendsPerYear, listedDate] = row;
    return {
      code,
      name,
      nameEn,
      market: style === 'bond' ? 'TPEx' : 'TWSE',
      kind: 'etf',
      industry: null,
      listedDate,
      business: null,
      lastClose,
      marketCap: assetBillions * BILLION,
      dividendsPerYear,
      ...FUND_STYLES[style],
    };
  });
}
