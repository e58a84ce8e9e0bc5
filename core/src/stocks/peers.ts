import { median, sort } from 'd3-array';
import { createAbsentSection, explainMissingCompanyData } from './absence';
import type { StockHeader } from './header';
import { toFigure } from './numbers';
import type { Peer, PeersSection } from './schemas/companySections';
import type { PaidStockFields } from './schemas/page';
import type { AbsentSection } from './schemas/section';
import type { StockSnapshot } from './snapshot';
import { MAX_PEER_COUNT } from './thresholds';

const LARGEST_PEER_COUNT = 5;

export type PeerSource = Pick<StockSnapshot, 'header' | 'pe' | 'roePct' | 'marketCap'>;

/** An industry's listed common stocks on the two main boards. */
export interface PeerGroup {
  /** By descending market cap. */
  companies: Peer[];
  medians: PeersSection['medians'];
}

/** `snapshots` are all the securities of one industry. */
export function buildPeerGroup(snapshots: PeerSource[]): PeerGroup {
  const companies = sort(
    snapshots.filter(({ header }) => explainIneligibility(header) === null).map(toPeer),
    (peer) => -(peer.marketCap ?? 0),
  );
  return {
    companies,
    medians: {
      pe: toFigure(median(companies, (peer) => peer.pe) ?? NaN),
      roePct: toFigure(median(companies, (peer) => peer.roePct) ?? NaN),
      marketCap: toFigure(median(companies, (peer) => peer.marketCap) ?? NaN, 0),
    },
  };
}

/** Chooses the industry's largest companies, then those nearest to the stock in size. */
export function buildPeersSection(
  { header, marketCap }: PeerSource,
  group: PeerGroup,
): PaidStockFields['peers'] {
  const ineligibility = explainIneligibility(header);
  if (ineligibility) return ineligibility;
  const others = group.companies.filter((peer) => peer.code !== header.code);
  if (others.length === 0) return createAbsentSection('no_peers');

  const nearest = sort(others.slice(LARGEST_PEER_COUNT), (peer) =>
    marketCap && peer.marketCap ? Math.abs(Math.log(peer.marketCap / marketCap)) : Infinity,
  );
  const chosen = new Set(
    [...others.slice(0, LARGEST_PEER_COUNT), ...nearest].slice(0, MAX_PEER_COUNT),
  );
  return {
    isAvailable: true,
    companies: group.companies.filter((peer) => peer.code === header.code || chosen.has(peer)),
    medians: group.medians,
    industryCompanyCount: group.companies.length,
  };
}

function explainIneligibility(header: StockHeader): AbsentSection | null {
  if (header.kind !== 'stock') return explainMissingCompanyData(header);
  if (header.status === 'delisted' || header.status === 'no_prices')
    return createAbsentSection(header.status);
  if (header.market === 'emerging') return createAbsentSection('emerging');
  return header.industry === null ? createAbsentSection('no_peers') : null;
}

function toPeer({ header, pe, roePct, marketCap }: PeerSource): Peer {
  return { code: header.code, name: header.name, nameEn: header.nameEn, pe, roePct, marketCap };
}
