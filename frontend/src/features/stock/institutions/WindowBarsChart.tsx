import { FLOW_VERDICT_DAYS, type FlowWindowSummary, INVESTORS } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { ChartText } from '@/components/charts/Axes';
import { ChartFrame } from '@/components/charts/ChartFrame';
import { SweepGlow } from '@/components/charts/SweepGlow';
import { COLORS } from '@/constants/tokens';
import { getDirectionTone } from '@/constants/tones';
import { useTones } from '@/hooks/useTones';
import { formatLots } from '@/utils/numberFormat';
import { layOutWindowBars, WINDOW_GROUP_HEIGHT } from './flowGeometry';
import { buildFlowSweeps } from './flowSweeps';

const TEXT_INSET = 8;

function WindowBars({
  windows,
  width,
}: {
  windows: FlowWindowSummary[];
  width: number;
}): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const tones = useTones();
  const { zeroX, groups } = layOutWindowBars(windows, width);
  const sweeps = buildFlowSweeps(
    groups.flatMap((group) => group.rows),
    'horizontal',
  );

  function getWindowNote({ dayCount, reportedDayCount }: FlowWindowSummary): string {
    if (reportedDayCount < dayCount) return t('institutions.partialWindow', { reportedDayCount });
    return dayCount === FLOW_VERDICT_DAYS ? t('institutions.verdictWindow') : '';
  }

  return (
    <>
      <Svg width={width} height="100%">
        {groups.map(({ window, top, rowsTop, bottom, rows }) => (
          <G key={window.dayCount}>
            <Rect y={top} width={width} height={bottom - top + 4} rx={8} fill={COLORS.inset} />
            <ChartText
              x={TEXT_INSET}
              y={rowsTop - 7}
              fill={COLORS.text}
              fontSize={13}
              fontWeight="700"
            >
              {t('institutions.window', { dayCount: window.dayCount })}
            </ChartText>
            <ChartText
              x={width - TEXT_INSET}
              y={rowsTop - 7}
              textAnchor="end"
              fill={window.reportedDayCount < window.dayCount ? COLORS.amber : COLORS.accent}
            >
              {getWindowNote(window)}
            </ChartText>
            <Path d={`M${zeroX},${rowsTop + 1}V${bottom - 1}`} stroke={COLORS.outline} />
            {rows.map(({ investor, netShares, centerY }) => (
              <G key={investor}>
                <ChartText x={TEXT_INSET} y={centerY + 4} fontSize={12}>
                  {t(`common:investors.${investor}`)}
                </ChartText>
                <ChartText
                  x={width - TEXT_INSET}
                  y={centerY + 4}
                  textAnchor="end"
                  fontSize={13}
                  fontWeight="700"
                  fill={tones[getDirectionTone(netShares)].color}
                >
                  {formatLots(netShares, { signed: true })}
                </ChartText>
              </G>
            ))}
          </G>
        ))}
        {sweeps.map(({ tone, clipPath }) => (
          <Path key={tone} d={clipPath} fill={tones[tone].color} />
        ))}
      </Svg>
      <SweepGlow sweeps={sweeps} />
    </>
  );
}

export function WindowBarsChart({ windows }: { windows: FlowWindowSummary[] }): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const summary = windows
    .map(({ dayCount, netShares }) => {
      const nets = INVESTORS.map(
        (investor) =>
          `${t(`common:investors.${investor}`)} ${formatLots(netShares?.[investor] ?? null, { signed: true })}`,
      );
      return `${t('institutions.window', { dayCount })}: ${nets.join(', ')} ${t('common:lots')}`;
    })
    .join('. ');
  return (
    <ChartFrame
      testID="flow-windows-chart"
      height={windows.length * WINDOW_GROUP_HEIGHT}
      summary={summary}
    >
      {(width) => <WindowBars windows={windows} width={width} />}
    </ChartFrame>
  );
}
