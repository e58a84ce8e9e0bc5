import { range } from 'd3-array';
import { expect, it } from 'vitest';
import { buildPeerGroup, buildPeersSection, type Security } from '../../src';
import { createSnapshot, requireAvailable } from './fixtures';

/** Each step of `sizeRank` doubles the market cap. */
function createCompany(sizeRank: number, pe = 10, security: Partial<Security> = {}) {
  return createSnapshot({
    pe: [pe],
    security: { code: String(1000 + sizeRank), sharesOutstanding: 2 ** sizeRank, ...security },
  });
}

it('chooses the five largest companies and the six nearest in size', () => {
  const companies = range(30).map((sizeRank) => createCompany(sizeRank));
  const peers = requireAvailable(buildPeersSection(companies[10]!, buildPeerGroup(companies)));
  expect(peers.companies.map((peer) => Number(peer.code) - 1000)).toEqual([
    29, 28, 27, 26, 25, 13, 12, 11, 10, 9, 8, 7,
  ]);
});

it('lists a peer without a P/E but leaves it out of the median', () => {
  const companies = [createCompany(1, 10), createCompany(2, 30), createCompany(3, NaN)];
  expect(buildPeersSection(companies[0]!, buildPeerGroup(companies))).toMatchObject({
    companies: [{ pe: null }, { pe: 30 }, { pe: 10 }],
    medians: { pe: 20, roePct: null, marketCap: 400 },
    industryCompanyCount: 3,
  });
});

it('counts neither delisted, emerging nor preferred shares as peers', () => {
  const company = createCompany(1);
  const group = buildPeerGroup([
    company,
    createCompany(2, 10, { delistedDate: '2026-01-05' }),
    createCompany(3, 10, { market: 'emerging' }),
    createCompany(4, 10, { kind: 'preferred_stock' }),
  ]);
  expect(buildPeersSection(company, group)).toEqual({ isAvailable: false, reason: 'no_peers' });
});
