import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Column, Row } from '@/components/Stack';
import { useFormat } from '@/hooks/useFormat';
import { useTones } from '@/hooks/useTones';
import { useMarketFilters } from '../shared/useMarketFilters';
import { HeatLegend } from './HeatLegend';
import { createHeatScale, HEAT_METRICS, type HeatMetric } from './heatScale';
import { MeasuredArea } from './MeasuredArea';
import { TileButton } from './TileButton';
import {
  layOutTreemap,
  type PositionedItem,
  type TileBox,
  type TreemapRemainder,
} from './treemapGeometry';
import { TreemapTile } from './TreemapTile';

export interface TreemapItem extends Record<HeatMetric, number | null> {
  key: string;
  name: string;
  /** Shown when `name` does not fit. */
  shortName: string;
  /** The share of the whole market's cap, as a percentage. */
  size: number;
}

/** The corner of the remainder strip that its chip covers. */
const CHIP_AREA = { width: 92, height: 24 };

function isUnderChip(tile: TileBox, strip: TileBox): boolean {
  return (
    tile.left + tile.width > strip.width - CHIP_AREA.width &&
    tile.top + tile.height > strip.height - CHIP_AREA.height
  );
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

  const getDetails = (item: TreemapItem): string[] => [
    formatValue(item[metric]),
    formatShare(item.size),
  ];

  function renderTile({ item, box }: PositionedItem<TreemapItem>, hasLabel = true): ReactElement {
    return (
      <TreemapTile
        key={item.key}
        box={box}
        color={scale.getColor(item[metric])}
        names={hasLabel ? [item.name, item.shortName] : []}
        details={getDetails(item)}
      />
    );
  }

  function renderButton({ item, box }: PositionedItem<TreemapItem>): ReactElement {
    return (
      <TileButton
        key={item.key}
        testID="treemap-tile"
        box={box}
        label={[item.name, ...getDetails(item)].join(', ')}
        onPress={() => onSelect(item.key)}
      >
        {renderTile({ item, box: { ...box, left: 0, top: 0 } })}
      </TileButton>
    );
  }

  function renderRemainder({ box, tiles }: TreemapRemainder<TreemapItem>): ReactElement {
    const label = t('treemap.remainder', { count: tiles.length });
    return (
      <TileButton
        box={box}
        label={label}
        onPress={() => setZoomedKeys(tiles.map((tile) => tile.item.key))}
      >
        {tiles.map((tile) => renderTile(tile, !isUnderChip(tile.box, box)))}
        <Row position="absolute" right="$xxs" bottom="$xxs">
          <Chip icon="search" label={label} />
        </Row>
      </TileButton>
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
              {tiles.map(renderButton)}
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
        <Column>
          <SegmentedControl
            label={t('treemap.colorBy')}
            options={HEAT_METRICS.map((value) => ({ value, label: t(`treemap.metrics.${value}`) }))}
            value={metric}
            onChange={setMetric}
          />
        </Column>
        <HeatLegend
          scale={scale}
          caption={metric === 'change' ? t('treemap.changeCaption') : flowCaption}
          formatValue={formatValue}
        />
      </Row>
    </Column>
  );
}
