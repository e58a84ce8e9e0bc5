import type { ReactElement } from 'react';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { openStock } from '@/utils/navigation';
import type { ChangeEntry } from './changeEntries';
import { ChangeLine } from './ChangeLine';

const ROW_LAYOUT = {
  gap: '$xxs',
  paddingVertical: '$sm',
  borderTopWidth: 1,
  borderColor: '$gridline',
} as const;

interface ChangeEntryRowProps {
  entry: ChangeEntry;
  hasDate?: boolean;
}

export function ChangeEntryRow({ entry, hasDate }: ChangeEntryRowProps): ReactElement {
  const { formatMonthDay } = useFormat();
  return (
    <Touchable testID="change-entry" layout={ROW_LAYOUT} onPress={() => openStock(entry.code)}>
      <Row gap="$sm">
        <Text fontWeight="700" numberOfLines={1} flexShrink={1}>
          {entry.name}
        </Text>
        <Text variant="small" muted tabular flexGrow={1}>
          {entry.code}
        </Text>
        {hasDate && (
          <Text variant="small" muted>
            {formatMonthDay(entry.date)}
          </Text>
        )}
      </Row>
      {entry.changes.map((change, index) => (
        <ChangeLine key={index} change={change} />
      ))}
    </Touchable>
  );
}
