import type { Peer, PeersSection } from '@sanwen/core';
import { descending, least, sort } from 'd3-array';
import { scaleSqrt } from 'd3-scale';
import { type Bounds, clampNumber, type Point } from '@/components/charts/plotGeometry';
import { TOUCH_SIZE } from '@/constants/tokens';
import { createPeerAxis, includesOutlier, type PeerAxis } from './peerAxis';

const MINIMUM_RADIUS = 4;
const MAXIMUM_RADIUS = 20;
/** The largest bubble has at most this multiple of the next one's area. */
export const MAXIMUM_AREA_RATIO = 3;
const PLOT_PADDING = MAXIMUM_RADIUS + 4;

type PeerGroup = Pick<PeersSection, 'companies' | 'medians'>;
type PlottablePeer = Peer & { pe: number; roePct: number };

export function isPlottable(peer: Peer): peer is PlottablePeer {
  return peer.pe !== null && peer.roePct !== null;
}

export function hasOutliers({ companies, medians }: PeerGroup): boolean {
  const peers = companies.filter(isPlottable);
  return (['pe', 'roePct'] as const).some((field) =>
    includesOutlier(
      peers.map((peer) => peer[field]),
      medians[field],
    ),
  );
}

export interface Bubble extends Point {
  peer: Peer;
  radius: number;
  isOutlier: boolean;
}

export interface PeersGeometry {
  peAxis: PeerAxis;
  roeAxis: PeerAxis;
  /** In the order of `companies`, so that smaller bubbles are drawn over larger ones. */
  bubbles: Bubble[];
}

/** Area is proportional to market cap, within bounds that keep one giant from shrinking the rest. */
function createRadiusScale(marketCaps: readonly number[]): (marketCap: number) => number {
  const [largest = 0, secondLargest = largest] = sort(marketCaps, descending);
  const fullSizeCap = Math.max(1, Math.min(largest, secondLargest * MAXIMUM_AREA_RATIO));
  const scale = scaleSqrt([0, fullSizeCap], [0, MAXIMUM_RADIUS]);
  return (marketCap) => clampNumber(scale(marketCap), MINIMUM_RADIUS, MAXIMUM_RADIUS);
}

/** P/E runs to the right and ROE upward. */
export function buildPeersGeometry({ companies, medians }: PeerGroup, plot: Bounds): PeersGeometry {
  const peers = companies.filter(isPlottable);
  const peAxis = createPeerAxis(
    peers.map((peer) => peer.pe),
    medians.pe,
    [plot.left + PLOT_PADDING, plot.right - PLOT_PADDING],
  );
  const roeAxis = createPeerAxis(
    peers.map((peer) => peer.roePct),
    medians.roePct,
    [plot.bottom - PLOT_PADDING, plot.top + PLOT_PADDING],
  );
  const getRadius = createRadiusScale(peers.map((peer) => peer.marketCap ?? 0));
  const bubbles = peers.map((peer) => ({
    peer,
    x: peAxis.getPosition(peer.pe),
    y: roeAxis.getPosition(peer.roePct),
    radius: getRadius(peer.marketCap ?? 0),
    isOutlier: peAxis.isOutlier(peer.pe) || roeAxis.isOutlier(peer.roePct),
  }));
  return { peAxis, roeAxis, bubbles };
}

/** Returns the bubble whose centre is nearest to `touch`, within a touch target's reach. */
export function findTouchedBubble(bubbles: readonly Bubble[], touch: Point): Bubble | undefined {
  const getDistance = ({ x, y }: Bubble): number => Math.hypot(x - touch.x, y - touch.y);
  return least(
    bubbles.filter((bubble) => getDistance(bubble) <= TOUCH_SIZE / 2),
    getDistance,
  );
}
