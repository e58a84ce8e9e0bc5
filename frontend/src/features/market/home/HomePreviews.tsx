import type { MarketToday } from '@sanwen/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Row } from '@/components/Stack';
import { FlowBars } from '../flows/FlowBars';
import { toFlowRows } from '../flows/flowRows';
import { createBarScale } from '../shared/barScale';
import { useMarketNavigation } from '../shared/useMarketNavigation';
import { SummaryText } from '../summary/SummaryText';
import { CalendarPreviewCard } from './CalendarPreviewCard';
import { LargestStocksCard } from './LargestStocksCard';
import { RankingPreviewColumn } from './RankingPreviewColumn';

/** The cards below Home's first screenful, each of which leads to another screen. */
export function HomePreviews({ today }: { today: MarketToday }): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const { openMoneyFlow, openIndustry, openRankings } = useMarketNavigation();
  const { topNetBuys, topNetSells } = today;
  const flowRows = toFlowRows(today.topIndustries);
  const rankingRows = [...topNetBuys, ...topNetSells];
  const getBarFraction = createBarScale(rankingRows.map((row) => row.netShares));
  return (
    <>
      <LargestStocksCard stocks={today.largestStocks} />
      <Card
        tone="accent"
        icon="flows"
        title={t('common:tabs.flows')}
        subtitle={t('home.flowsDetail')}
        onPress={openMoneyFlow}
      >
        {flowRows.length > 0 && <FlowBars rows={flowRows} onSelect={openIndustry} />}
      </Card>
      <Card
        tone="accent"
        icon="bars"
        title={t('common:tabs.rankings')}
        subtitle={t('home.rankingsDetail')}
        onPress={openRankings}
      >
        {rankingRows.length > 0 && (
          <Row alignItems="flex-start" gap="$lg">
            <RankingPreviewColumn
              title={t('netBuy')}
              rows={topNetBuys}
              getBarFraction={getBarFraction}
            />
            <RankingPreviewColumn
              title={t('netSell')}
              rows={topNetSells}
              getBarFraction={getBarFraction}
            />
          </Row>
        )}
      </Card>
      <Card
        tone="accent"
        icon="document"
        title={t('common:more.summary')}
        subtitle={t('streaks.count', { count: today.newStreakCount })}
        onPress={() => router.navigate('/summary')}
      >
        <SummaryText figures={{ index: today.index, topIndustries: today.topIndustries }} />
      </Card>
      <CalendarPreviewCard preview={today.calendar} />
    </>
  );
}
