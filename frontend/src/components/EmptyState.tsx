import type { ReactElement } from 'react';
import type { Tone } from '@/constants/tones';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './Icon';
import type { IconName } from './iconPaths';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  action?: { label: string; onPress(): void; isBusy?: boolean };
  testID?: string;
}

export function EmptyState({
  icon,
  title,
  detail,
  tone = 'accent',
  action,
  testID,
}: EmptyStateProps): ReactElement {
  return (
    <Card testID={testID}>
      <Column alignItems="center" gap="$md" paddingVertical="$lg">
        <IconTile name={icon} tone={tone} size={48} />
        <Column gap="$xs" maxWidth={360}>
          <Text role="heading" aria-level={2} variant="value" textAlign="center">
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="note" muted textAlign="center">
              {detail}
            </Text>
          )}
        </Column>
        {action && <Button variant="secondary" {...action} />}
      </Column>
    </Card>
  );
}
