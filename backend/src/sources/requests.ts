import type { IsoDate, Market } from '@sanwen/core';
import type { SourceRequest } from './report';

type Parameters = Record<string, string>;
export type ExchangeSite = 'twse' | 'tpex';

export const MOPS_MARKETS: Record<Market, string> = { TWSE: 'sii', TPEx: 'otc', emerging: 'rotc' };

/** Builds a JSON request, writing each of `dates` in the format that `site` expects. */
export function buildExchangeRequest(
  site: ExchangeSite,
  path: string,
  dates: Record<string, IsoDate>,
  otherParameters: Parameters = {},
): SourceRequest {
  const parameters: Parameters = { ...otherParameters, response: 'json' };
  for (const [name, date] of Object.entries(dates)) {
    parameters[name] = date.replaceAll('-', site === 'twse' ? '' : '/');
  }
  return { site, path, parameters };
}

export function buildYearRequest(site: ExchangeSite, path: string, year: string): SourceRequest {
  return buildExchangeRequest(site, path, { startDate: `${year}-01-01`, endDate: `${year}-12-31` });
}

export function buildMopsFormRequest(
  reportName: string,
  market: Market,
  parameters: Parameters,
): SourceRequest {
  return {
    site: 'mops',
    path: `mops/web/ajax_${reportName}`,
    method: 'POST',
    parameters: {
      encodeURIComponent: '1',
      step: '1',
      firstin: '1',
      off: '1',
      TYPEK: MOPS_MARKETS[market],
      ...parameters,
    },
  };
}
