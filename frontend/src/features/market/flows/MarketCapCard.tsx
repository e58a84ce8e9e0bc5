import type { IndustryFlowsReply } from '@sanwen/core';
import { sum } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useFormat } from '@/hooks/useFormat';
import { openStock } from '@/utils/navigation';
import { IndustryShareList } from './IndustryShareList';
import { Treemap } from './Treemap';
import { useIndustryTreemapItems, useStockTreemapItems } from './useTreemapItems';

const VIEWS = ['industries', 'stocks', 'list'] as const;
const TREEMAP_HEIGHT = 480;

interface MarketCapCardProps {
  flows: IndustryFlowsReply;
  onSelectIndustry(industry: string): void;
}

export function MarketCapCard({ flows, onSelectIndustry }: MarketCapCardProps): ReactElement {
  const { t } = useTranslation('market');
  const { formatTwd } = useFormat();
  const [view, setView] = useState<(typeof VIEWS)[number]>('industries');
  const industryItems = useIndustryTreemapItems(flows.industries);
  const stockItems = useStockTreemapItems(flows.largestStocks);
  const totalCap = sum(flows.industries, (industry) => industry.marketCap);
  const treemapProps =
    view === 'stocks'
      ? { items: stockItems, onSelect: openStock }
      : { items: industryItems, onSelect: onSelectIndustry };
  return (
    <Card
      tone="accent"
      title={t('treemap.title')}
      subtitle={t('treemap.subtitle', { total: formatTwd(totalCap) })}
    >
      <SegmentedControl
        label={t('treemap.view')}
        options={VIEWS.map((value) => ({ value, label: t(`treemap.views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'list' ? (
        <IndustryShareList industries={flows.industries} onSelect={onSelectIndustry} />
      ) : (
        <Treemap height={TREEMAP_HEIGHT} {...treemapProps} />
      )}
    </Card>
  );
}
