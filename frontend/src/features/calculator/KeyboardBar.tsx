import type { DividendPosition } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '@/components/Button';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';

/** Repeats the result above the keyboard, and closes a number pad that has no return key. */
export function KeyboardBar({ position }: { position: DividendPosition | null }): ReactElement {
  const { t } = useTranslation('calculator');
  const { formatNumber, formatTwd } = useFormat();
  return (
    <Row
      testID="keyboard-bar"
      paddingLeft="$lg"
      borderTopWidth={1}
      borderColor="$outline"
      backgroundColor="$raised"
    >
      <Row flex={1} gap="$md">
        {position && (
          <Text variant="figure" color="$accent">
            {t('lots', { count: position.lots, lots: formatNumber(position.lots) })}
          </Text>
        )}
        {position && position.capital !== null && (
          <Text variant="control" color="$softText" flexShrink={1} numberOfLines={1}>
            {formatTwd(position.capital)}
          </Text>
        )}
      </Row>
      <Button variant="link" label={t('done')} onPress={Keyboard.dismiss} />
    </Row>
  );
}
