import { type RankingRow, SUMMARY_RANKING_FILTERS, type SummaryReply } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Column, Divider } from '@/components/Stack';
import { getDirectionTone } from '@/constants/tones';
import { FlowBars } from '../flows/FlowBars';
import { toFlowRows } from '../flows/flowRows';
import { FlowStockRow } from '../shared/FlowStockRow';
import { IndexQuoteBlock } from '../shared/IndexQuoteBlock';
import { MarketActivityCard } from '../shared/MarketActivityCard';
import { useMarketNavigation } from '../shared/useMarketNavigation';
import { NewStreaksCard } from './NewStreaksCard';
import { SummaryText } from './SummaryText';

interface TopStocksCardProps {
  type: 'net_buy' | 'net_sell';
  rows: RankingRow[];
  hasRankingLink: boolean;
}

function TopStocksCard({ type, rows, hasRankingLink }: TopStocksCardProps): ReactElement | null {
  const { t } = useTranslation('market');
  const { openRankings } = useMarketNavigation();
  if (rows.length === 0) return null;
  return (
    <Card
      testID={`top-${type}`}
      tone={type === 'net_buy' ? 'rise' : 'fall'}
      title={t(type === 'net_buy' ? 'summary.topNetBuys' : 'summary.topNetSells')}
      subtitle={t('summary.topStocksDetail')}
      onPress={
        hasRankingLink ? () => openRankings({ ...SUMMARY_RANKING_FILTERS, type }) : undefined
      }
    >
      <Column>
        {rows.map((row, index) => (
          <FlowStockRow key={row.code} rows={rows} row={row} index={index} metric="amount" />
        ))}
      </Column>
    </Card>
  );
}

export function SummaryContent({ summary }: { summary: SummaryReply }): ReactElement {
  const { t } = useTranslation('market');
  const { openMoneyFlow, openIndustry } = useMarketNavigation();
  // Rankings and Money Flow show only the latest day, so an earlier summary does not link to them.
  const isLatest = summary.nextDate === null;
  const flowRows = toFlowRows(summary.topIndustries);
  return (
    <>
      <Card tone={getDirectionTone(summary.index?.change ?? null)}>
        <SummaryText figures={summary} />
        <Divider />
        <IndexQuoteBlock quote={summary.index} />
      </Card>
      <MarketActivityCard day={summary} hasBoardControl />
      {flowRows.length > 0 && (
        <Card
          tone="accent"
          title={t('summary.topIndustries')}
          subtitle={t('home.flowsDetail')}
          onPress={isLatest ? openMoneyFlow : undefined}
        >
          <FlowBars rows={flowRows} onSelect={isLatest ? openIndustry : undefined} />
        </Card>
      )}
      <TopStocksCard type="net_buy" rows={summary.topNetBuys} hasRankingLink={isLatest} />
      <TopStocksCard type="net_sell" rows={summary.topNetSells} hasRankingLink={isLatest} />
      <NewStreaksCard summary={summary} />
    </>
  );
}
