import { HEALTH_VERDICT_MINIMUMS, type HealthCheckId } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { MISSING_VALUE } from '@/utils/numberFormat';
import type { SectionProps } from '../sectionTypes';
import { VerdictSectionCard } from '../VerdictSectionCard';
import { CalculationDetails } from '../CalculationDetails';
import { HealthCheckRow } from './HealthCheckRow';
import { formatHealthPeriod } from './healthFormat';
import { HealthScoreRing } from './HealthScoreRing';

export function HealthCard({ page, section, title }: SectionProps<'health'>): ReactElement {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const score = t('health.score', { passed: page.healthPassed });

  function getPeriod(checkId: HealthCheckId): string {
    const period = section.checks.find((check) => check.id === checkId)?.period;
    return period ? formatHealthPeriod(format, period) : MISSING_VALUE;
  }

  return (
    <VerdictSectionCard page={page} topic="health" title={title}>
      <Row gap="$lg">
        <Column accessible role="img" aria-label={score}>
          <HealthScoreRing checks={section.checks} size={96} />
        </Column>
        <Column flex={1} gap="$xxs">
          <Text variant="figure">{score}</Text>
          <Text variant="small" muted>
            {page.healthCaveat
              ? t(`health.caveats.${page.healthCaveat}`)
              : t('health.hint', { period: getPeriod('roe') })}
          </Text>
        </Column>
      </Row>
      <Column>
        {section.checks.map((check) => (
          <HealthCheckRow key={check.id} check={check} />
        ))}
      </Column>
      <CalculationDetails
        inputs={t('health.inputs')}
        rule={t('health.rule', HEALTH_VERDICT_MINIMUMS)}
        period={t('health.period', {
          statements: getPeriod('roe'),
          revenue: getPeriod('revenueGrowth'),
          dividends: getPeriod('dividend'),
        })}
        source={t('health.source')}
      />
    </VerdictSectionCard>
  );
}
