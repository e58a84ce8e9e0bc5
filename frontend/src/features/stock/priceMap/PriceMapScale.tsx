import type { ReactElement } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { RingMarker } from '@/components/charts/Axes';
import { LineGlow } from '@/components/charts/LineGlow';
import { useSvgId } from '@/components/charts/useSvgId';
import { COLORS } from '@/constants/tokens';
import { LEVEL_COLORS } from './levelColors';
import { buildPriceMapGeometry, type PriceMapRow } from './priceMapGeometry';

interface PriceMapScaleProps {
  rows: PriceMapRow[];
  recentCloses: number[];
  width: number;
  rowHeight: number;
}

/** The recent path of the price, ending on a vertical scale whose markers lead to the rows. */
export function PriceMapScale({
  rows,
  recentCloses,
  width,
  rowHeight,
}: PriceMapScaleProps): ReactElement {
  const gradientId = useSvgId();
  const { plot, markers, recentPath } = buildPriceMapGeometry(rows, recentCloses, {
    width,
    rowHeight,
  });
  const [upperBand, lowerBand, close] = (['bollUpper', 'bollLower', 'close'] as const).map((id) =>
    markers.find((marker) => marker.id === id),
  );
  return (
    <>
      <Svg width={width} height={rows.length * rowHeight}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
            <Stop offset={0} stopColor={COLORS.purple} stopOpacity={0} />
            <Stop offset={1} stopColor={COLORS.purple} stopOpacity={0.2} />
          </LinearGradient>
        </Defs>
        {upperBand && lowerBand && (
          <Rect
            y={upperBand.y}
            width={plot.right}
            height={lowerBand.y - upperBand.y}
            fill={`url(#${gradientId})`}
          />
        )}
        <Path
          d={markers.map(({ y }) => `M${plot.left},${y}H${plot.right}`).join('')}
          stroke={COLORS.gridline}
        />
        <Path
          d={`M${plot.right},${plot.top}V${plot.bottom}`}
          stroke={COLORS.outline}
          strokeWidth={3}
          strokeLinecap="round"
        />
        <Path
          d={recentPath.linePath}
          fill="none"
          stroke={COLORS.softText}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
        {markers.map(({ id, y, leaderPath }) => (
          <G key={id}>
            <Path d={leaderPath} fill="none" stroke={LEVEL_COLORS[id]} strokeOpacity={0.7} />
            <Circle cx={plot.right} cy={y} r={4} fill={LEVEL_COLORS[id]} stroke={COLORS.card} />
          </G>
        ))}
        {close && <RingMarker point={{ x: plot.right, y: close.y }} color={LEVEL_COLORS.close} />}
      </Svg>
      <LineGlow shape={recentPath} color={COLORS.accent} />
    </>
  );
}
