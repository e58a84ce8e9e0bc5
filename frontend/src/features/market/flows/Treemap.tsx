import { sum } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Column, Row } from '@/components/Stack';
import { useFormat } from '@/hooks/useFormat';
import { useTones } from '@/hooks/useTones';
import { useMarketFilters } from '../shared/useMarketFilters';
import { HeatLegend } from './HeatLegend';
import { createHeatScale, HEAT_METRICS, type HeatMetric } from './heatScale';
import { MeasuredArea } from './MeasuredArea';
import { RemainderStrip } from './RemainderStrip';
import { layOutTreemap, type TileBox, type TreemapRemainder } from './treemapGeometry';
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
}

/** Tiles sized by market cap and coloured by change or flow. The strip of small tiles zooms in. */
export function Treemap({ items, height, onSelect }: TreemapProps): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const { formatCompact, formatPercent } = useFormat();
  const { investor, window } = useMarketFilters((state) => state.flowFilters);
  const [metric, setMetric] = useState<HeatMetric>('change');
  const [zoomedKeys, setZoomedKeys] = useState<string[]>([]);
  const zoomedItems = items.filter((item) => zoomedKeys.includes(item.key));
  const isZoomed = zoomedItems.length > 0;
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

  function renderRemainder(remainder: TreemapRemainder<TreemapItem>): ReactElement {
    const share = formatShare(sum(remainder.tiles, (tile) => tile.item.size));
    return (
      <RemainderStrip
        remainder={remainder}
        label={`${t('treemap.remainder', { count: remainder.tiles.length })} · ${share}`}
        getColor={(item) => scale.getColor(item[metric])}
        onPress={() => setZoomedKeys(remainder.tiles.map((tile) => tile.item.key))}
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
          const { tiles, remainder } = layOutTreemap(isZoomed ? zoomedItems : items, width, height);
          return (
            <>
              {tiles.map(({ item, box }) => renderItem(item, box))}
              {remainder && renderRemainder(remainder)}
            </>
          );
        }}
      </MeasuredArea>
      {isZoomed && (
        <Button
          variant="neutral"
          icon="chevronLeft"
          label={t('treemap.zoomOut')}
          onPress={() => setZoomedKeys([])}
        />
      )}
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
