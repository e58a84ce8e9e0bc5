import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { G, Path } from 'react-native-svg';
import { ChartText } from '@/components/charts/Axes';
import {
  type Bounds,
  buildRectanglePath,
  DATE_AXIS_HEIGHT,
} from '@/components/charts/plotGeometry';
import { COLORS, RADII } from '@/constants/tokens';
import { useFormat } from '@/hooks/useFormat';
import type { PeersGeometry } from './peersGeometry';
import type { PeerFigures } from './usePeerText';

interface PeersAxesProps {
  plot: Bounds;
  width: number;
  geometry: PeersGeometry;
  medians: PeerFigures;
}

/** The plot's background: grid, medians, axis labels, and a gap where an axis is broken. */
export function PeersAxes({ plot, width, geometry, medians }: PeersAxesProps): ReactElement {
  const { t } = useTranslation('stockCharts');
  const { formatNumber, formatPercent } = useFormat();
  const { peAxis, roeAxis } = geometry;
  const buildVerticalLine = (x: number): string => `M${x},${plot.top}V${plot.bottom}`;
  const buildHorizontalLine = (y: number): string => `M${plot.left},${y}H${plot.right}`;
  const buildLines = (xPositions: number[], yPositions: number[]): string =>
    [...xPositions.map(buildVerticalLine), ...yPositions.map(buildHorizontalLine)].join('');
  const peLabelY = plot.bottom + DATE_AXIS_HEIGHT - 6;
  return (
    <G>
      <Path d={buildRectanglePath(plot, RADII.tile)} fill={COLORS.inset} />
      <Path
        d={buildLines(peAxis.ticks.map(peAxis.getPosition), roeAxis.ticks.map(roeAxis.getPosition))}
        stroke={COLORS.gridline}
      />
      <Path
        d={buildLines(
          medians.pe === null ? [] : [peAxis.getPosition(medians.pe)],
          medians.roePct === null ? [] : [roeAxis.getPosition(medians.roePct)],
        )}
        stroke={COLORS.muted}
        strokeDasharray={[4, 4]}
      />
      <Path d={buildLines(peAxis.breaks, roeAxis.breaks)} stroke={COLORS.card} strokeWidth={5} />
      {peAxis.ticks.map((tick) => (
        <ChartText key={tick} x={peAxis.getPosition(tick)} y={peLabelY} textAnchor="middle">
          {formatNumber(tick, { maxDigits: 2 })}
        </ChartText>
      ))}
      {roeAxis.ticks.map((tick) => (
        <ChartText key={tick} x={width} y={roeAxis.getPosition(tick) + 4} textAnchor="end">
          {formatPercent(tick, { digits: 0, maxDigits: 2 })}
        </ChartText>
      ))}
      <ChartText
        x={width}
        y={plot.top + 10}
        textAnchor="end"
        fontWeight="700"
        fill={COLORS.softText}
      >
        {t('peers.roe')}
      </ChartText>
      <ChartText x={plot.right - 4} y={peLabelY} fontWeight="700" fill={COLORS.softText}>
        {t('peers.pe')}
      </ChartText>
    </G>
  );
}
