import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { COLORS } from '@/constants/tokens';
import { formatNumber } from '@/utils/numberFormat';
import { CELL_SIZE, getLotGridGeometry, GRID_HEIGHT, GRID_WIDTH } from './lotGridGeometry';

function getCellPath(x: number, y: number, widthFraction: number): string {
  return `M${x} ${y}h${CELL_SIZE * widthFraction}v${CELL_SIZE}H${x}z`;
}

/** A pictogram of `lots`. It repeats the figure beside it, so screen readers skip it. */
export function LotGrid({ lots }: { lots: number }): ReactElement {
  const { t } = useTranslation('calculator');
  const { lotsPerCell, cells } = getLotGridGeometry(lots);
  return (
    <Column aria-hidden gap="$xs">
      <Svg width={GRID_WIDTH} height={GRID_HEIGHT}>
        <Path d={cells.map(({ x, y }) => getCellPath(x, y, 1)).join('')} fill={COLORS.raised} />
        <Path
          d={cells.map(({ x, y, filledFraction }) => getCellPath(x, y, filledFraction)).join('')}
          fill={COLORS.accent}
        />
      </Svg>
      <Text variant="caption" muted>
        {t('result.gridLegend', { count: lotsPerCell, lots: formatNumber(lotsPerCell) })}
      </Text>
    </Column>
  );
}
