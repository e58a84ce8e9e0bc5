import { INVESTOR_FILTERS, isStreakRanking, RANKING_METRICS } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { COLORS } from '@/constants/tokens';
import { InvestorControl, StreakSideControl, WindowControl } from '../shared/FilterControls';
import { useMarketFilters } from '../shared/useMarketFilters';

function EtfCheckbox({
  isChecked,
  onPress,
}: {
  isChecked: boolean;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const color = isChecked ? COLORS.accent : COLORS.muted;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      aria-label={t('rankings.includeEtfs')}
      onPress={onPress}
      layout={{ flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: '$xs' }}
    >
      <Column
        width={18}
        height={18}
        alignItems="center"
        justifyContent="center"
        borderRadius={5}
        borderWidth={1.5}
        borderColor={color}
        backgroundColor={isChecked ? '$accentTint' : 'transparent'}
      >
        {isChecked && <Icon name="check" size={14} color={color} />}
      </Column>
      <Text variant="control" color={color}>
        {t('common:kinds.etf')}
      </Text>
    </Touchable>
  );
}

export function RankingFilterBar(): ReactElement {
  const { t } = useTranslation('market');
  const filters = useMarketFilters((state) => state.rankingFilters);
  const updateFilters = useMarketFilters((state) => state.updateRankingFilters);
  const includesEtfs = filters.etfs === 'include';
  return (
    <>
      {isStreakRanking(filters.type) && (
        <StreakSideControl
          value={filters.type === 'buy_streak' ? 'buying' : 'selling'}
          onChange={(side) =>
            updateFilters({ type: side === 'buying' ? 'buy_streak' : 'sell_streak' })
          }
        />
      )}
      <InvestorControl
        investors={INVESTOR_FILTERS}
        value={filters.investor}
        onChange={(investor) => updateFilters({ investor })}
      />
      <Row flexWrap="wrap" gap="$sm">
        <Column flexGrow={3}>
          <WindowControl value={filters.window} onChange={(window) => updateFilters({ window })} />
        </Column>
        <Column flexGrow={2}>
          <SegmentedControl
            label={t('rankings.metric')}
            options={RANKING_METRICS.map((value) => ({
              value,
              label: t(`rankings.metrics.${value}`),
            }))}
            value={filters.metric}
            onChange={(metric) => updateFilters({ metric })}
          />
        </Column>
        <EtfCheckbox
          isChecked={includesEtfs}
          onPress={() => updateFilters({ etfs: includesEtfs ? 'exclude' : 'include' })}
        />
      </Row>
    </>
  );
}
