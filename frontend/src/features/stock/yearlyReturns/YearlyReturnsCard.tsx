import { reverse } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Legend } from '@/components/charts/Legend';
import { COLORS } from '@/constants/tokens';
import { getDirectionTone } from '@/constants/tones';
import { useFormat } from '@/hooks/useFormat';
import { useTones } from '@/hooks/useTones';
import { Headline } from '../Headline';
import { addJumpMark } from '../JumpNotice';
import type { SectionProps } from '../sectionTypes';
import { usePriceTerms } from '../usePriceTerms';
import { CalculationDetails } from '../CalculationDetails';
import { YearlyNotices } from './YearlyNotices';
import { YearlyTable } from './YearlyTable';

export function YearlyReturnsCard({
  page,
  section,
  title,
}: SectionProps<'yearlyReturns'>): ReactElement {
  const { t } = useTranslation('stockCharts');
  const { formatDate, formatMonthDay, formatPercent } = useFormat();
  const { priceNoun, source, lastDate } = usePriceTerms(page);
  const tones = useTones();

  const years = reverse(section.years);
  const [latestYear] = years;
  const latestTotalPct = latestYear?.totalPct ?? null;
  const fullYears = years.filter((year) => !year.isYearToDate && year.priceChangePct !== null);
  const figures = {
    priceNoun,
    year: latestYear?.year,
    day: formatMonthDay(lastDate),
    total: formatPercent(latestTotalPct, { digits: 1, signed: true }),
    riseCount: fullYears.filter((year) => (year.priceChangePct ?? 0) > 0).length,
    fallCount: fullYears.filter((year) => (year.priceChangePct ?? 0) < 0).length,
  };

  return (
    <Card title={title} tone="accent">
      <Headline
        figure={addJumpMark(figures.total, latestYear?.spansUnexplainedJump)}
        tone={getDirectionTone(latestTotalPct)}
        caption={t('yearlyReturns.caption', figures)}
      />
      <YearlyTable
        years={years}
        partialYearLabel={t('yearlyReturns.partialYear', figures)}
        summary={t('yearlyReturns.summary', figures)}
      />
      <Legend
        items={[
          { label: t('yearlyReturns.rise'), color: tones.rise.color },
          { label: t('yearlyReturns.fall'), color: tones.fall.color },
          { label: t('yearlyReturns.cashYield'), color: COLORS.accent, shape: 'thinBar' },
          { label: t('yearlyReturns.total'), color: COLORS.text, shape: 'triangle' },
        ]}
      />
      <YearlyNotices years={years} />
      <CalculationDetails
        inputs={t('yearlyReturns.inputs', figures)}
        rule={t('yearlyReturns.rule', figures)}
        period={t('period', { start: section.years[0]?.year, end: formatDate(lastDate) })}
        source={t('yearlyReturns.source', { source })}
      />
    </Card>
  );
}
