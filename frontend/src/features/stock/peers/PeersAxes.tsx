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
import { formatNumber } from '@/utils/numberFormat';
import type { PeerAxis } from './peerAxis';
import type { PeersGeometry } from './peersGeometry';
import type { PeerFigures } from './usePeerText';

const TITLE_STYLE = { textAnchor: 'end', fontWeight: '700', fill: COLORS.softText } as const;
const BAND_PREFIXES = { low: '≤', high: '≥' };

function listLabels(axis: PeerAxis, unit: string): { position: number; text: string }[] {
  const formatValue = (value: number): string => formatNumber(value, { maxDigits: 2 }) + unit;
  return [
    ...axis.ticks.map((tick) => ({ position: axis.getPosition(tick), text: formatValue(tick) })),
    ...axis.outlierBands.map(({ side, limit, position }) => ({
      position,
      text: BAND_PREFIXES[side] + formatValue(limit),
    })),
  ];
}

function listBreaks(axis: PeerAxis): number[] {
  return axis.outlierBands.map((band) => band.breakPosition);
}

interface PeersAxesProps {
  plot: Bounds;
  width: number;
  geometry: PeersGeometry;
  medians: PeerFigures;
}

/** The plot's background: grid, medians, axis labels, and a gap where an axis is broken. */
export function PeersAxes({ plot, width, geometry, medians }: PeersAxesProps): ReactElement {
  const { t } = useTranslation('stockCharts');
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
      <Path
        d={buildLines(listBreaks(peAxis), listBreaks(roeAxis))}
        stroke={COLORS.card}
        strokeWidth={5}
      />
      {listLabels(peAxis, '').map(({ position, text }) => (
        <ChartText key={position} x={position} y={peLabelY} textAnchor="middle">
          {text}
        </ChartText>
      ))}
      {listLabels(roeAxis, '%').map(({ position, text }) => (
        <ChartText key={position} x={width} y={position + 4} textAnchor="end">
          {text}
        </ChartText>
      ))}
      <ChartText {...TITLE_STYLE} x={width} y={plot.top + 10}>
        {t('peers.roe')}
      </ChartText>
      <ChartText {...TITLE_STYLE} x={width} y={peLabelY}>
        {t('peers.pe')}
      </ChartText>
    </G>
  );
}
