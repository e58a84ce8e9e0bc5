import { sum } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Column, Row } from '@/components/Stack';
import { COLORS } from '@/constants/tokens';
import { useFormat } from '@/hooks/useFormat';
import { useTones } from '@/hooks/useTones';
import { useMarketFilters } from '../shared/useMarketFilters';
import { HeatLegend } from './HeatLegend';
import { createHeatScale, HEAT_METRICS, type HeatMetric } from './heatScale';
import { MeasuredArea } from './MeasuredArea';
import { layOutTreemap, type TileBox } from './treemapGeometry';
import { TreemapTile } from './TreemapTile';

export interface TreemapItem extends Record<HeatMetric, number | null> {
  key: string;
  name: string;
  /** Shown when `name` does not fit. */
  shortName: string;
  /** The share of the whole market's cap, as a percentage. */
  size: number;
}

interface TreemapProps {
  items: TreemapItem[];
  height: number;
  onSelect(key: string): void;
  /** Called for the tile that merges the smallest items. */
  onSelectRemainder?(): void;
}

/** Tiles sized by market cap and coloured by change or flow, with the colour's control and legend. */
export function Treemap({
  items,
  height,
  onSelect,
  onSelectRemainder,
}: TreemapProps): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const { formatCompact, formatPercent } = useFormat();
  const { investor, window } = useMarketFilters((state) => state.flowFilters);
  const [metric, setMetric] = useState<HeatMetric>('change');
  const values = items.map((item) => item[metric]);
  const scale = createHeatScale(metric, values, useTones());
  const formatValue = (value: number | null): string =>
    (metric === 'change' ? formatPercent : formatCompact)(value, { signed: true });
  const formatShare = (size: number): string =>
    t('treemap.share', { share: formatPercent(size, { digits: size < 1 ? 2 : 1 }) });

  function renderItem(item: TreemapItem, box: TileBox): ReactElement {
    const details = [formatValue(item[metric]), formatShare(item.size)];
    return (
      <TreemapTile
        key={item.key}
        box={box}
        color={scale.getColor(item[metric])}
        names={[item.name, item.shortName]}
        details={details}
        label={[item.name, ...details].join(', ')}
        onPress={() => onSelect(item.key)}
      />
    );
  }

  function renderRemainder(remainder: TreemapItem[], box: TileBox): ReactElement {
    const share = formatShare(sum(remainder, (item) => item.size));
    const name = `${t('treemap.remainder', { count: remainder.length })} · ${share}`;
    return (
      <TreemapTile
        box={box}
        color={COLORS.inset}
        names={[name]}
        details={[]}
        label={name}
        onPress={onSelectRemainder}
      />
    );
  }

  const flowCaption = t('treemap.flowCaption', {
    investor: t(`common:investors.${investor}`),
    period: t(`periods.${window}d`),
  });
  return (
    <Column gap="$md">
      <MeasuredArea testID="treemap" height={height}>
        {(width) => {
          const { tiles, remainder } = layOutTreemap(items, width, height);
          return (
            <>
              {tiles.map(({ item, box }) => renderItem(item, box))}
              {remainder && renderRemainder(remainder.items, remainder.box)}
            </>
          );
        }}
      </MeasuredArea>
      <Row justifyContent="space-between" flexWrap="wrap" gap="$md">
        <SegmentedControl
          label={t('treemap.colorBy')}
          options={HEAT_METRICS.map((value) => ({ value, label: t(`treemap.metrics.${value}`) }))}
          value={metric}
          onChange={setMetric}
        />
        <HeatLegend
          scale={scale}
          caption={metric === 'change' ? t('treemap.changeCaption') : flowCaption}
          formatValue={formatValue}
        />
      </Row>
    </Column>
  );
}
