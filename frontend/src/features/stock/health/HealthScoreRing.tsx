import type { HealthCheck } from '@sanwen/core';
import { arc } from 'd3-shape';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { ChartText } from '@/components/charts/Axes';
import { COLORS } from '@/constants/tokens';
import { STATUS_APPEARANCE } from './statusAppearance';

const RADIUS = 48;
const buildSegmentPath = arc().cornerRadius(3);

interface HealthScoreRingProps {
  checks: HealthCheck[];
  size: number;
}

/** One segment for each check, clockwise. Only a passed segment is solid. */
export function HealthScoreRing({ checks, size }: HealthScoreRingProps): ReactElement {
  const segmentAngle = (2 * Math.PI) / checks.length;
  return (
    <Svg width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
      {checks.map(({ id, status }, index) => (
        <Path
          key={id}
          d={
            buildSegmentPath({
              innerRadius: RADIUS - 12,
              outerRadius: RADIUS - 1,
              startAngle: index * segmentAngle,
              endAngle: (index + 1) * segmentAngle,
              padAngle: 0.08,
            }) ?? ''
          }
          fill={STATUS_APPEARANCE[status].color}
          fillOpacity={status === 'pass' ? 1 : 0.18}
          stroke={status === 'no_data' ? COLORS.dim : STATUS_APPEARANCE[status].color}
        />
      ))}
      <ChartText y={8} textAnchor="middle" fontSize={24} fontWeight="800" fill={COLORS.text}>
        {`${checks.filter((check) => check.status === 'pass').length}/${checks.length}`}
      </ChartText>
    </Svg>
  );
}
