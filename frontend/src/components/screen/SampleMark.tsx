import type { EditionStamp } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '@/services/runtime';
import { Column } from '../Stack';
import { Text } from '../Text';

/** A tag on the top bar's lower edge, shown while any loaded reply comes from a sample market. */
export function SampleMark(): ReactElement | null {
  const { t } = useTranslation();
  const isSample = useStore(useRuntime().resources, ({ entries }) =>
    Object.values(entries).some(
      (entry) => (entry?.data as Partial<EditionStamp> | undefined)?.isSample,
    ),
  );
  if (!isSample) return null;
  return (
    <Column
      position="absolute"
      left={0}
      right={0}
      bottom={-9}
      alignItems="center"
      pointerEvents="none"
    >
      <Column paddingHorizontal="$sm" borderRadius="$pill" backgroundColor="$amberTint">
        <Text variant="caption" fontWeight="700" color="$amber" maxFontSizeMultiplier={1}>
          {t('sampleData')}
        </Text>
      </Column>
    </Column>
  );
}
