import { group, sum } from 'd3-array';
import { computeChangePct, roundFigure, toFigure } from '../stocks/numbers';
import type { IndustryFlowFilters } from './filters';
import type { MarketStock } from './marketStock';
import { sortRowsDescending } from './ordering';
import type { IndustryFlow, IndustryStock, TopIndustries } from './replies';

/** The exchanges' own name for "other". It also takes stocks without an industry. */
const OTHER_INDUSTRY = '其他';

const LARGEST_STOCK_COUNT = 50;

export interface IndustryWithStocks extends IndustryFlow {
  stocks: IndustryStock[];
}

/** Weights by the cap at the reference price, which gives the change of the stocks' total cap. */
function computeWeightedChangePct(stocks: IndustryStock[]): number | null {
  let closingCap = 0;
  let referenceCap = 0;
  for (const { marketCap, changePct } of stocks) {
    if (marketCap === null || changePct === null) continue;
    closingCap += marketCap;
    referenceCap += marketCap / (1 + changePct / 100);
  }
  return toFigure(computeChangePct(closingCap, referenceCap));
}

/** Groups common stocks by industry. Industries and their stocks are ordered by net flow. */
export function buildIndustryFlows(
  stocks: MarketStock[],
  { investor, window }: IndustryFlowFilters,
): IndustryWithStocks[] {
  const commonStocks = stocks.filter((stock) => stock.kind === 'stock');
  const totalCap = sum(commonStocks, (stock) => stock.marketCap);
  const getCapShare = (cap: number): number => (totalCap > 0 ? (cap / totalCap) * 100 : 0);

  function toIndustryStock({ quote, activity, marketCap }: MarketStock): IndustryStock {
    const total = activity[investor].totals[window];
    return {
      ...quote,
      netShares: total?.netShares ?? null,
      netFlow: total?.netAmount ?? null,
      marketCap,
      capShare: marketCap === null ? null : roundFigure(getCapShare(marketCap)),
    };
  }

  const stocksByIndustry = group(commonStocks, (stock) => stock.industry ?? OTHER_INDUSTRY);
  return Array.from(stocksByIndustry, ([industry, members]) => {
    const rows = members.map(toIndustryStock);
    const marketCap = sum(rows, (row) => row.marketCap);
    return {
      industry,
      netFlow: rows.some((row) => row.netFlow !== null) ? sum(rows, (row) => row.netFlow) : null,
      marketCap,
      capShare: getCapShare(marketCap),
      changePct: computeWeightedChangePct(rows),
      stockCount: rows.length,
      stocks: sortRowsDescending(rows, (row) => row.netFlow),
    };
  }).sort(
    (left, right) => (right.netFlow ?? 0) - (left.netFlow ?? 0) || right.marketCap - left.marketCap,
  );
}

export function listLargestStocks(industries: IndustryWithStocks[]): IndustryStock[] {
  const stocks = industries.flatMap((industry) => industry.stocks);
  return sortRowsDescending(
    stocks.filter((stock) => stock.marketCap !== null),
    (stock) => stock.marketCap,
  ).slice(0, LARGEST_STOCK_COUNT);
}

/** Picks up to `count` industries from each end of `industries`, which is ordered by net flow. */
export function pickTopIndustries(industries: IndustryFlow[], count: number): TopIndustries {
  const amounts = industries.map(({ industry, netFlow }) => ({ industry, netFlow: netFlow ?? 0 }));
  return {
    bought: amounts.filter(({ netFlow }) => netFlow > 0).slice(0, count),
    sold: amounts
      .filter(({ netFlow }) => netFlow < 0)
      .reverse()
      .slice(0, count),
  };
}
