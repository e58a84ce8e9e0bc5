import type { InvestorNets, StockPage } from '@sanwen/core';
import { arc } from 'd3-shape';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { ChartText } from '@/components/charts/Axes';
import { IconTile } from '@/components/Icon';
import { COLORS } from '@/constants/tokens';
import { getDirectionTone, type Tone } from '@/constants/tones';
import { VERDICT_ICONS, type VerdictTopic } from '@/constants/verdicts';
import { useTones } from '@/hooks/useTones';
import { HealthScoreRing } from '../health/HealthScoreRing';

const SIZE = 48;
const RADIUS = SIZE / 2;
const VIEW_BOX = `${-RADIUS} ${-RADIUS} ${SIZE} ${SIZE}`;
const DIAL_ANGLE = 1.55 * Math.PI;
const MAX_BAR_HEIGHT = 17;
const buildArcPath = arc().cornerRadius(3);

function buildDialPath(fraction: number): string {
  const startAngle = -DIAL_ANGLE / 2;
  const endAngle = startAngle + DIAL_ANGLE * fraction;
  return buildArcPath({ innerRadius: RADIUS - 6, outerRadius: RADIUS, startAngle, endAngle }) ?? '';
}

function PercentileDial({ percentile, tone }: { percentile: number; tone: Tone }): ReactElement {
  const { color } = useTones()[tone];
  return (
    <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
      <Path d={buildDialPath(1)} fill={COLORS.outline} />
      <Path d={buildDialPath(Math.max(0.05, percentile / 100))} fill={color} />
      <ChartText y={5} textAnchor="middle" fontSize={14} fontWeight="800" fill={COLORS.text}>
        {String(percentile)}
      </ChartText>
    </Svg>
  );
}

/** The two nets that decide the verdict, above or below zero. */
function NetBars({ nets: { foreign, trust } }: { nets: InvestorNets }): ReactElement {
  const tones = useTones();
  const largestNet = Math.max(Math.abs(foreign), Math.abs(trust));
  return (
    <Svg width={SIZE} height={SIZE} viewBox={VIEW_BOX}>
      <Circle r={RADIUS} fill={COLORS.raised} />
      {[foreign, trust].map((net, index) => {
        const height = net === 0 ? 0 : Math.max(3, (Math.abs(net) / largestNet) * MAX_BAR_HEIGHT);
        return (
          <Rect
            key={index}
            x={index * 12 - 10}
            y={net > 0 ? -height : 0}
            width={8}
            height={height}
            rx={1.5}
            fill={tones[getDirectionTone(net)].color}
          />
        );
      })}
      <Line x1={-16} x2={16} stroke={COLORS.muted} />
    </Svg>
  );
}

interface VerdictGlyphProps {
  topic: VerdictTopic;
  tone: Tone;
  page?: StockPage;
}

function GlyphPicture({ topic, tone, page }: VerdictGlyphProps): ReactElement {
  const percentile = page?.valuation.isAvailable ? page.valuation.displayPercentile : null;
  if (topic === 'valuation' && percentile !== null)
    return <PercentileDial percentile={percentile} tone={tone} />;
  if (topic === 'institutions' && page?.inst20) return <NetBars nets={page.inst20} />;
  if (topic === 'health' && page?.health.isAvailable)
    return <HealthScoreRing checks={page.health.checks} size={SIZE} />;
  return <IconTile name={VERDICT_ICONS[topic]} tone={tone} size={SIZE} />;
}

/** A miniature of a verdict's evidence, or its icon without any. The sentence beside it speaks for it. */
export function VerdictGlyph(props: VerdictGlyphProps): ReactElement {
  return (
    <View aria-hidden>
      <GlyphPicture {...props} />
    </View>
  );
}
