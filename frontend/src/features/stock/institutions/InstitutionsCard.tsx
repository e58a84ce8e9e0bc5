import {
  decodeDates,
  FLOW_VERDICT_DAYS,
  type FlowStreak,
  type InstitutionsSection,
  type Investor,
  INVESTORS,
} from '@sanwen/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Tile, TileGrid } from '@/components/Tile';
import { getDirectionTone } from '@/constants/tones';
import { useFormat } from '@/hooks/useFormat';
import { formatLots, formatPercent } from '@/utils/numberFormat';
import type { SectionProps } from '../sectionTypes';
import { VerdictSectionCard } from '../VerdictSectionCard';
import { CalculationDetails } from '../CalculationDetails';
import { DailyFlowChart } from './DailyFlowChart';
import { WindowBarsChart } from './WindowBarsChart';

function StreakTile({ streak }: { streak: FlowStreak | undefined }): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const label = t('institutions.streak');
  if (!streak) return <Tile label={label} value={t('common:noData')} />;
  if (!streak.direction) return <Tile label={label} value={t('institutions.noStreak')} />;
  return (
    <Tile
      label={label}
      value={t(`institutions.${streak.direction}Streak`, {
        count: streak.dayCount,
        suffix: streak.isLowerBound ? '+' : '',
      })}
      note={`${formatLots(streak.netShares, { signed: true })} ${t('common:lots')}`}
      tone={getDirectionTone(streak.netShares)}
    />
  );
}

function InvestorDetail({ section }: { section: InstitutionsSection }): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const [investor, setInvestor] = useState<Investor>('foreign');
  const verdictWindow = section.windows.find(({ dayCount }) => dayCount === FLOW_VERDICT_DAYS);
  const shareOfVolume = verdictWindow?.netPctOfVolume?.[investor] ?? null;
  return (
    <>
      <SegmentedControl
        label={t('institutions.investor')}
        options={INVESTORS.map((value) => ({ value, label: t(`common:investors.${value}`) }))}
        value={investor}
        onChange={setInvestor}
      />
      <DailyFlowChart
        dates={decodeDates(section.daily.dayDeltas)}
        dailyNets={section.daily[investor]}
        investorName={t(`common:investors.${investor}`)}
      />
      <TileGrid>
        <StreakTile streak={section.streaks?.[investor]} />
        <Tile
          label={t('institutions.shareOfVolume')}
          value={formatPercent(shareOfVolume, { signed: true })}
          note={t('institutions.window', { dayCount: FLOW_VERDICT_DAYS })}
          tone={getDirectionTone(shareOfVolume)}
        />
      </TileGrid>
    </>
  );
}

export function InstitutionsCard({
  page,
  section,
  title,
}: SectionProps<'institutions'>): ReactElement {
  const { t } = useTranslation('stock');
  const { formatDate, formatNumber } = useFormat();
  const { inst20 } = page;
  const dayCount = FLOW_VERDICT_DAYS;
  return (
    <VerdictSectionCard
      page={page}
      topic="institutions"
      title={title}
      subtitle={t('institutions.subtitle')}
    >
      <WindowBarsChart windows={section.windows} />
      {section.windows.some((window) => window.spansShareEvent) && (
        <Notice text={t('institutions.shareEvent')} />
      )}
      <InvestorDetail section={section} />
      <CalculationDetails
        inputs={
          inst20
            ? t('institutions.inputs', {
                dayCount,
                foreign: formatNumber(inst20.foreign, { signed: true }),
                trust: formatNumber(inst20.trust, { signed: true }),
              })
            : t('evidence.incompleteFlows', { dayCount })
        }
        rule={t('institutions.rule', { dayCount })}
        period={section.windows
          .map((window) =>
            t('institutions.period', {
              dayCount: window.dayCount,
              from: formatDate(window.startDate),
              to: formatDate(page.asOf),
            }),
          )
          .join('\n')}
        source={t('institutions.source')}
      />
    </VerdictSectionCard>
  );
}
