import {
  type FlowWindowSummary,
  type Investor,
  type InvestorNets,
  INVESTORS,
  SHARES_PER_LOT,
} from '@sanwen/core';
import { getBands, getBarBounds } from '@/components/charts/barGeometry';
import { buildLineShape, type LineShape } from '@/components/charts/lineGeometry';
import {
  type Bounds,
  createValueScale,
  getPlotBounds,
  type ValueScale,
} from '@/components/charts/plotGeometry';

export interface FlowBar {
  netShares: number;
  bounds: Bounds;
}

const HEADING_HEIGHT = 28;
const ROW_HEIGHT = 20;
const BAR_HEIGHT = 12;
const MIN_BAR_LENGTH = 2;
const LABEL_WIDTH = 62;
const VALUE_WIDTH = 86;
export const WINDOW_GROUP_HEIGHT = HEADING_HEIGHT + INVESTORS.length * ROW_HEIGHT + 10;

export interface WindowRow extends FlowBar {
  investor: Investor;
  centerY: number;
}

export interface WindowBarsGeometry {
  zeroX: number;
  groups: {
    window: FlowWindowSummary;
    top: number;
    rowsTop: number;
    bottom: number;
    rows: WindowRow[];
  }[];
}

/** Horizontal bars for each window and investor. Each window has its own scale. */
export function layOutWindowBars(windows: FlowWindowSummary[], width: number): WindowBarsGeometry {
  const maxLength = Math.max(MIN_BAR_LENGTH, (width - LABEL_WIDTH - VALUE_WIDTH) / 2);
  const zeroX = LABEL_WIDTH + maxLength;

  function layOutRows(nets: InvestorNets, rowsTop: number): WindowRow[] {
    const largestNet = Math.max(...Object.values(nets).map(Math.abs));
    return INVESTORS.map((investor, index) => {
      const netShares = nets[investor];
      const length =
        netShares === 0
          ? 0
          : Math.max(MIN_BAR_LENGTH, (Math.abs(netShares) / largestNet) * maxLength);
      const left = netShares > 0 ? zeroX : zeroX - length;
      const centerY = rowsTop + (index + 0.5) * ROW_HEIGHT;
      const top = centerY - BAR_HEIGHT / 2;
      const bounds = { left, right: left + length, top, bottom: top + BAR_HEIGHT };
      return { investor, netShares, centerY, bounds };
    });
  }

  const groups = windows.map((window, windowIndex) => {
    const top = windowIndex * WINDOW_GROUP_HEIGHT;
    const rowsTop = top + HEADING_HEIGHT;
    const rows = window.netShares ? layOutRows(window.netShares, rowsTop) : [];
    return { window, top, rowsTop, bottom: rowsTop + INVESTORS.length * ROW_HEIGHT, rows };
  });
  return { zeroX, groups };
}

/** A day without a report stays null and adds nothing. */
export function accumulateFlows(dailyNets: (number | null)[]): (number | null)[] {
  let total = 0;
  return dailyNets.map((net) => (net === null ? null : (total += net)));
}

export const DAILY_CHART_HEIGHT = 220;
const CUMULATIVE_PANEL_HEIGHT = 96;
const PANEL_GAP = 18;

/** Its scale is in lots. */
interface Panel {
  plot: Bounds;
  yScale: ValueScale;
}

export interface DailyFlowGeometry {
  plot: Bounds;
  xPositions: number[];
  cumulative: Panel & { shape: LineShape };
  daily: Panel & { bars: FlowBar[] };
}

/** The cumulative line above the daily bars. Each panel has its own scale, since their sizes differ widely. */
export function layOutDailyFlows(dailyNets: (number | null)[], width: number): DailyFlowGeometry {
  const plot = getPlotBounds(width, DAILY_CHART_HEIGHT);
  const { centers, bandWidth } = getBands(dailyNets.length, plot);
  const toLots = (shares: number | null): number | null => shares && shares / SHARES_PER_LOT;

  const linePlot = { ...plot, bottom: CUMULATIVE_PANEL_HEIGHT };
  const cumulativeLots = accumulateFlows(dailyNets).map(toLots);
  const lineScale = createValueScale([0, ...cumulativeLots], linePlot);

  const barPlot = { ...plot, top: CUMULATIVE_PANEL_HEIGHT + PANEL_GAP };
  const barScale = createValueScale([0, ...dailyNets.map(toLots)], barPlot);
  const bars = centers.flatMap((x, index) => {
    const netShares = dailyNets[index];
    return netShares
      ? {
          netShares,
          bounds: getBarBounds(x, bandWidth * 0.72, netShares / SHARES_PER_LOT, barScale),
        }
      : [];
  });

  return {
    plot,
    xPositions: centers,
    cumulative: {
      plot: linePlot,
      yScale: lineScale,
      shape: buildLineShape(centers, cumulativeLots, lineScale),
    },
    daily: { plot: barPlot, yScale: barScale, bars },
  };
}
