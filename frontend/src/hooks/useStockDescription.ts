import type { ListedStock } from '@sanwen/core';
import { useTranslation } from 'react-i18next';
import { useIndustryName } from './useIndustryName';

type DescribedStock = Pick<ListedStock, 'nameEn' | 'market' | 'kind' | 'industry'>;

/** Returns a function that gives the line below a stock's name: "TSMC · TWSE · Semiconductors". */
export function useStockDescription(): (stock: DescribedStock) => string {
  const { t, i18n } = useTranslation();
  const getIndustryName = useIndustryName();
  return ({ nameEn, market, kind, industry }) =>
    [
      i18n.language === 'en' && nameEn,
      t(`markets.${market}`),
      kind === 'stock' ? industry && getIndustryName(industry) : t(`kinds.${kind}`),
    ]
      .filter(Boolean)
      .join(' · ');
}
