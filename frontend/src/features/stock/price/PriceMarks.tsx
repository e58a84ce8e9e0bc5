import type { PriceMark } from '@sanwen/core';
import { groups } from 'd3-array';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { ChartText } from '@/components/charts/Axes';
import type { Point } from '@/components/charts/plotGeometry';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { COLORS } from '@/constants/tokens';
import { useFormat } from '@/hooks/useFormat';
import { MARK_BADGE_SIZE, type MarkPlacement } from './priceGeometry';

const BADGE_RADIUS = MARK_BADGE_SIZE / 2;

function Badge({ x, y, kind }: Point & Pick<PriceMark, 'kind'>): ReactElement {
  const { t } = useTranslation('stockCharts');
  const isJump = kind === 'unexplained_jump';
  return (
    <G>
      <Circle
        cx={x}
        cy={y}
        r={BADGE_RADIUS - 0.5}
        fill={isJump ? COLORS.amberTint : COLORS.raised}
        stroke={isJump ? COLORS.amber : COLORS.dim}
      />
      <ChartText
        x={x}
        y={y + 4}
        textAnchor="middle"
        fontWeight="700"
        fill={isJump ? COLORS.amber : COLORS.text}
      >
        {t(`price.markSymbols.${kind}`)}
      </ChartText>
    </G>
  );
}

/** Badges in a row at `y`, each joined to its day on the price line. */
export function MarkBadges({
  placements,
  y,
}: {
  placements: MarkPlacement[];
  y: number;
}): ReactElement {
  return (
    <G>
      <Path
        d={placements.map(({ point }) => `M${point.x},${point.y}V${y}`).join('')}
        stroke={COLORS.dim}
        strokeDasharray={[2, 3]}
      />
      {placements.map(
        ({ badgeX, kind }) =>
          badgeX !== null && <Badge key={badgeX} x={badgeX} y={y} kind={kind} />,
      )}
    </G>
  );
}

/** Returns a function that names a mark with its size: "Split, 1 share into 4". */
function useMarkDescription(): (mark: PriceMark) => string {
  const { t } = useTranslation('stockCharts');
  const { formatNumber, formatPercent } = useFormat();
  return ({ kind, factor }) => {
    if (kind === 'unexplained_jump') {
      const change = formatPercent((factor - 1) * 100, { digits: 1, signed: true });
      return t('price.jumpSize', { change });
    }
    if (kind !== 'split') return t(`price.markKinds.${kind}`);
    const shareCount = formatNumber(Math.max(factor, 1 / factor), { maxDigits: 1 });
    return t(factor < 1 ? 'price.splitSize' : 'price.reverseSplitSize', { shareCount });
  };
}

/** One line for each kind of mark in `marks`. */
export function MarkLegend({ marks }: { marks: PriceMark[] }): ReactElement {
  const { t } = useTranslation('stockCharts');
  const { formatDate } = useFormat();
  const describeMark = useMarkDescription();

  function describeGroup(kindMarks: PriceMark[]): string {
    const latestMark = kindMarks.at(-1);
    if (!latestMark) return '';
    const date = formatDate(latestMark.date);
    if (kindMarks.length === 1) return `${describeMark(latestMark)} · ${date}`;
    const name = t(`price.markKinds.${latestMark.kind}`);
    return t('price.repeatedMark', { name, markCount: kindMarks.length, date });
  }

  return (
    <Column testID="price-marks" gap="$xs">
      {groups(marks, (mark) => mark.kind).map(([kind, kindMarks]) => (
        <Row key={kind} gap="$sm" alignItems="flex-start">
          <Svg width={MARK_BADGE_SIZE} height={MARK_BADGE_SIZE}>
            <Badge x={BADGE_RADIUS} y={BADGE_RADIUS} kind={kind} />
          </Svg>
          <Text variant="small" muted flex={1}>
            {describeGroup(kindMarks)}
          </Text>
        </Row>
      ))}
      {marks.some(({ kind }) => kind !== 'unexplained_jump') && (
        <Text variant="caption" muted>
          {t('price.adjusted')}
        </Text>
      )}
    </Column>
  );
}
