import type { IndustryFlow, IndustryStock } from '@sanwen/core';
import { useTranslation } from 'react-i18next';
import { useIndustryName } from '@/hooks/useIndustryName';
import { useShortStockName } from '@/hooks/useShortStockName';
import type { TreemapItem } from './Treemap';

export function useIndustryTreemapItems(industries: IndustryFlow[]): TreemapItem[] {
  const { t } = useTranslation('market');
  const getIndustryName = useIndustryName();
  return industries.map(({ industry, capShare, changePct, netFlow }) => ({
    key: industry,
    name: getIndustryName(industry),
    shortName: t(`shortIndustries.${industry}`, { defaultValue: getIndustryName(industry) }),
    size: capShare,
    change: changePct,
    flow: netFlow,
  }));
}

export function useStockTreemapItems(stocks: IndustryStock[]): TreemapItem[] {
  const getStockName = useShortStockName();
  return stocks.map((stock) => ({
    key: stock.code,
    name: getStockName(stock),
    shortName: stock.code,
    size: stock.capShare ?? 0,
    change: stock.changePct,
    flow: stock.netFlow,
  }));
}
