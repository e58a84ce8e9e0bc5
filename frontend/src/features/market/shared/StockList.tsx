import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { ResourceView } from '@/components/ResourceView';
import { useScrollProps } from '@/components/screen/useScrollProps';
import { SkeletonCard } from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Resource } from '@/hooks/useResource';
import { OUTDATED_OPACITY } from './useRetainedResource';

interface StockListProps<Item> {
  resource: Resource<unknown> & { isOutdated?: boolean };
  rows: Item[];
  renderRow(row: Item, index: number): ReactElement;
  header: ReactNode;
  /** Shown when the resource has loaded without rows. */
  emptyState: ReactNode;
  /** Shown below the rows, when there are any. */
  footer?: ReactNode;
  onEndReached?(): void;
}

/** A screen's virtualised list, with pull-to-refresh and its loading, error and empty states. */
export function StockList<Item extends { code: string }>({
  resource,
  rows,
  renderRow,
  header,
  emptyState,
  footer,
  onEndReached,
}: StockListProps<Item>): ReactElement {
  const scrollProps = useScrollProps(resource.refresh, 0);
  const rowStyle = { opacity: resource.isOutdated ? OUTDATED_OPACITY : 1 };
  return (
    <FlatList
      {...scrollProps}
      data={rows}
      keyExtractor={(row) => row.code}
      renderItem={({ item, index }) => <View style={rowStyle}>{renderRow(item, index)}</View>}
      windowSize={7}
      onEndReached={onEndReached}
      ListHeaderComponent={
        <Column gap="$sm" paddingBottom="$xs">
          {header}
        </Column>
      }
      ListEmptyComponent={
        <Column paddingTop="$sm">
          <ResourceView resource={resource} skeleton={<SkeletonCard chartHeight={180} />}>
            {() => emptyState}
          </ResourceView>
        </Column>
      }
      ListFooterComponent={rows.length > 0 ? <Column paddingTop="$md">{footer}</Column> : null}
    />
  );
}

/** The headings above a list's names and figures. */
export function ColumnHeadings({ start, end }: { start: string; end: string }): ReactElement {
  return (
    <Row justifyContent="space-between" flexWrap="wrap" columnGap="$sm" paddingTop="$xs">
      <Text variant="label">{start}</Text>
      <Text variant="label">{end}</Text>
    </Row>
  );
}
