import { computeActivity, type MarketStock } from '../../src';

const DAY_COUNT = 25;

type Nets = (number | null)[];

interface TestStockOptions extends Partial<Omit<MarketStock, 'quote' | 'activity'>> {
  /** Net shares on the latest days, oldest first. Earlier days are zero. */
  foreign?: Nets;
  trust?: Nets;
  dealer?: Nets;
  /** Closes on the latest days, oldest first; null is a day without a bar. Earlier days take the first. */
  closes?: (number | null)[];
  changePct?: number | null;
}

function padStart<Value>(values: Value[], fill: Value) {
  return [...Array<Value>(DAY_COUNT - values.length).fill(fill), ...values];
}

export function createTestStock(code: string, options: TestStockOptions = {}): MarketStock {
  const {
    foreign = [],
    trust = [],
    dealer = [],
    closes = [10],
    changePct = 0,
    ...fields
  } = options;
  const days = Array.from({ length: DAY_COUNT }, (_, index) => index);
  const dailyCloses = padStart(closes, closes[0]!);
  const flows = {
    days,
    foreign: padStart(foreign, 0),
    trust: padStart(trust, 0),
    dealer: padStart(dealer, 0),
  };
  const bars = {
    days: Int32Array.from(days.filter((day) => dailyCloses[day] !== null)),
    closes: Float64Array.from(dailyCloses.filter((close) => close !== null)),
  };
  return {
    quote: { code, name: code, nameEn: null, close: bars.closes.at(-1)!, changePct },
    market: 'TWSE',
    kind: 'stock',
    industry: '半導體',
    marketCap: 1000,
    valuation: null,
    health: null,
    activity: computeActivity(flows, bars),
    ...fields,
  };
}

export function getCodes(rows: { code: string }[]) {
  return rows.map((row) => row.code);
}
