import type { YearlyReturn } from '@sanwen/core';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { buildRectanglesPath } from '@/components/charts/plotGeometry';
import { SweepGlow } from '@/components/charts/SweepGlow';
import { COLORS } from '@/constants/tokens';
import { useTones } from '@/hooks/useTones';
import { buildYearlyGeometry } from './yearlyGeometry';

interface YearlyBarsProps {
  years: YearlyReturn[];
  width: number;
  rowHeight: number;
}

export function YearlyBars({ years, width, rowHeight }: YearlyBarsProps): ReactElement {
  const tones = useTones();
  const height = years.length * rowHeight;
  const { zeroX, rows } = buildYearlyGeometry(years, { width, rowHeight });
  const joinBars = (part: 'rise' | 'fall' | 'cashYield'): string =>
    buildRectanglesPath(
      rows.map((row) => row[part]),
      2,
    );
  const risePath = joinBars('rise');
  const fallPath = joinBars('fall');
  const totalPath = rows
    .map(({ total }) => (total ? `M${total.x},${total.y}l4,6h-8Z` : ''))
    .join('');
  return (
    <>
      <Svg width={width} height={height}>
        <Path d={`M${zeroX},0V${height}`} stroke={COLORS.dim} />
        <Path d={risePath} fill={tones.rise.color} />
        <Path d={fallPath} fill={tones.fall.color} />
        <Path d={joinBars('cashYield')} fill={COLORS.accent} />
        <Path d={totalPath} fill={COLORS.text} />
      </Svg>
      <SweepGlow
        sweeps={[
          {
            clipPath: risePath,
            bounds: { left: zeroX, right: width, top: 0, bottom: height },
            direction: 'right',
            intensity: 0.4,
          },
          {
            clipPath: fallPath,
            bounds: { left: 0, right: zeroX, top: 0, bottom: height },
            direction: 'left',
            intensity: 0.4,
          },
        ]}
      />
    </>
  );
}
