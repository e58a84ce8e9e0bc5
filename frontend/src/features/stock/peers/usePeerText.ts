import type { Peer, PeersSection } from '@sanwen/core';
import { useFormat } from '@/hooks/useFormat';
import { useLanguage } from '@/hooks/useLanguage';

export type PeerFigures = PeersSection['medians'];

interface PeerText {
  getName(peer: Peer): string;
  /** Short enough for the chart. English names run too long, so English shows the code. */
  getChartLabel(peer: Peer): string;
  formatFigures(figures: PeerFigures): Record<'pe' | 'roe' | 'marketCap', string>;
}

export function usePeerText(): PeerText {
  const isEnglish = useLanguage() === 'en';
  const { formatCompact, formatNumber, formatPercent } = useFormat();
  return {
    getName: ({ name, nameEn }) => (isEnglish && nameEn ? nameEn : name),
    getChartLabel: ({ code, name }) => (isEnglish ? code : name),
    formatFigures: ({ pe, roePct, marketCap }) => ({
      pe: formatNumber(pe, { digits: 1 }),
      roe: formatPercent(roePct, { digits: 1 }),
      marketCap: formatCompact(marketCap),
    }),
  };
}
