import type { IsoDate, StockPage } from '@sanwen/core';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';

interface PriceTerms {
  priceKind: 'close' | 'average';
  /** "Close", or "Average price" on the emerging board. */
  priceLabel: string;
  /** The same, for use inside a sentence. */
  priceNoun: string;
  source: string;
  /** Formats the period from `startDate` to the stock's last traded day. */
  formatPeriod(startDate: IsoDate): string;
  lastDate: IsoDate;
}

/** The wording that every section drawn from prices shares. */
export function usePriceTerms({ market, closeDate, asOf }: StockPage): PriceTerms {
  const { t } = useTranslation('stockCharts');
  const { formatDate } = useFormat();
  const priceKind = market === 'emerging' ? 'average' : 'close';
  const lastDate = closeDate ?? asOf;
  return {
    priceKind,
    priceLabel: t(`priceLabels.${priceKind}`),
    priceNoun: t(`priceNouns.${priceKind}`),
    source: t(`sources.${market}`),
    formatPeriod: (startDate) =>
      t('period', { start: formatDate(startDate), end: formatDate(lastDate) }),
    lastDate,
  };
}
