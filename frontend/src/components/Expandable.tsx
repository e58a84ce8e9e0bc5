import { type ReactElement, type ReactNode, useState } from 'react';
import { Icon } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ExpandableProps {
  title: string;
  preview?: string;
  /** Mounted only while open. */
  children: ReactNode;
}

export function Expandable({ title, preview, children }: ExpandableProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Column borderWidth={1} borderColor="$outline" borderRadius="$tile">
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        layout={{
          flexDirection: 'row',
          alignItems: 'center',
          gap: '$sm',
          paddingHorizontal: '$md',
          paddingVertical: '$sm',
        }}
      >
        <Column flex={1}>
          <Text variant="control" color="$softText">
            {title}
          </Text>
          {preview !== undefined && (
            <Text variant="small" muted>
              {preview}
            </Text>
          )}
        </Column>
        <Icon name={isOpen ? 'chevronDown' : 'chevronRight'} size={18} />
      </Touchable>
      {isOpen && (
        <Column borderTopWidth={1} borderColor="$outline" padding="$md" gap="$md">
          {children}
        </Column>
      )}
    </Column>
  );
}
