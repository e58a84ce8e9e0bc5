import type { ReactElement } from 'react';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { openStock } from '@/utils/navigation';
import { StockCaption } from '../StockCaption';
import type { ChangeEntry } from './changeEntries';
import { ChangeLine } from './ChangeLine';

const PREVIEW_CHANGE_COUNT = 2;

const ROW_LAYOUT = {
  gap: '$xxs',
  paddingVertical: '$sm',
  borderTopWidth: 1,
  borderColor: '$gridline',
} as const;

interface ChangeEntryRowProps {
  entry: ChangeEntry;
  /** Adds the date, and shows only the most important changes. */
  isPreview?: boolean;
}

export function ChangeEntryRow({ entry, isPreview }: ChangeEntryRowProps): ReactElement {
  const { formatMonthDay } = useFormat();
  const changes = isPreview ? entry.changes.slice(0, PREVIEW_CHANGE_COUNT) : entry.changes;
  return (
    <Touchable testID="change-entry" layout={ROW_LAYOUT} onPress={() => openStock(entry.code)}>
      <Row gap="$sm">
        <Text fontWeight="700" numberOfLines={1} flexShrink={1}>
          {entry.name}
        </Text>
        <StockCaption code={entry.code} nameEn={entry.nameEn} />
        {isPreview && (
          <Text variant="small" muted marginLeft="auto">
            {formatMonthDay(entry.date)}
          </Text>
        )}
      </Row>
      {changes.map((change, index) => (
        <ChangeLine key={index} change={change} />
      ))}
    </Touchable>
  );
}
