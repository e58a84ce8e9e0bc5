import { calculateDividendPosition, MAX_SCENARIO_COUNT, type Scenario } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { ErrorState } from '@/components/ErrorState';
import { IconButton } from '@/components/IconButton';
import { SkeletonCard } from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { COLORS, SPACE } from '@/constants/tokens';
import { usePendingAction } from '@/hooks/usePendingAction';
import { useStockLookup } from '@/hooks/useStockLookup';
import { formatNumber } from '@/utils/numberFormat';
import { formatDividend } from './formatDividend';
import { useScenarios } from './useScenarios';

interface ScenarioRowProps {
  scenario: Scenario;
  title: string;
  onOpen(scenario: Scenario): void;
  onDelete(scenario: Scenario): Promise<unknown>;
}

function ScenarioRow({ scenario, title, onOpen, onDelete }: ScenarioRowProps): ReactElement {
  const { t } = useTranslation('calculator');
  const [isDeleting, startDelete] = usePendingAction(() => onDelete(scenario));
  const { lots } = calculateDividendPosition(scenario);
  const summary = t('scenarios.summary', { target: formatNumber(scenario.targetMonthly) });
  return (
    <Row testID="scenario" borderTopWidth={1} borderColor="$gridline">
      <Touchable
        onPress={() => onOpen(scenario)}
        layout={{
          flex: 1,
          flexDirection: 'row',
          alignItems: 'center',
          gap: '$sm',
          paddingVertical: 10,
        }}
      >
        <Column flex={1}>
          <Text variant="strong">{summary}</Text>
          <Text variant="small" muted>
            {`${title} · ${t('perShare', { amount: formatDividend(scenario.dividendPerShare) })}`}
          </Text>
        </Column>
        <Text variant="value" color="$accent">
          {t('lots', { count: lots, lots: formatNumber(lots) })}
        </Text>
      </Touchable>
      <Column marginRight={-SPACE.md}>
        <IconButton
          icon="trash"
          label={t('scenarios.delete', { title, summary })}
          color={COLORS.muted}
          isOutlined={false}
          isDisabled={isDeleting}
          onPress={startDelete}
        />
      </Column>
    </Row>
  );
}

export function ScenarioList({ onOpen }: Pick<ScenarioRowProps, 'onOpen'>): ReactElement {
  const { t } = useTranslation('calculator');
  const { list, deleteScenario } = useScenarios();
  const findStock = useStockLookup();
  if (list.error)
    return (
      <ErrorState title={t('scenarios.loadFailed')} error={list.error} onRetry={list.refresh} />
    );
  if (!list.data) return <SkeletonCard />;

  const { scenarios } = list.data;
  const getTitle = (code: string | null): string =>
    code === null ? t('scenarios.noStock') : `${code} ${findStock(code)?.name ?? ''}`;
  return (
    <Card
      testID="scenarios"
      title={t('scenarios.title')}
      subtitle={scenarios.length === 0 ? t('scenarios.empty') : undefined}
      accessory={
        <Text variant="small" muted tabular>{`${scenarios.length} / ${MAX_SCENARIO_COUNT}`}</Text>
      }
    >
      {scenarios.length > 0 && (
        <Column marginBottom={-SPACE.sm}>
          {scenarios.map((scenario) => (
            <ScenarioRow
              key={scenario.id}
              scenario={scenario}
              title={getTitle(scenario.code)}
              onOpen={onOpen}
              onDelete={deleteScenario}
            />
          ))}
        </Column>
      )}
    </Card>
  );
}
