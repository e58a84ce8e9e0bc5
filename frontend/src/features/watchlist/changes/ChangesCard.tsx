import type { Watchlist } from '@sanwen/core';
import { sum } from 'd3-array';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Column } from '@/components/Stack';
import { SPACE } from '@/constants/tokens';
import { useWatchedCodes } from '../useWatchlist';
import { listChangeEntries } from './changeEntries';
import { ChangeEntryRow } from './ChangeEntryRow';

const PREVIEW_ENTRY_COUNT = 3;

export function ChangesCard({ watchlist }: { watchlist: Watchlist }): ReactElement | null {
  const { t } = useTranslation('watchlist');
  const codes = useWatchedCodes();
  const entries = listChangeEntries(watchlist, codes);
  if (entries.length === 0) {
    const isEveryStockLoaded = codes.every((code) => watchlist.codes.includes(code));
    return isEveryStockLoaded ? <Notice icon="sparkle" text={t('changes.none')} /> : null;
  }
  return (
    <Card
      testID="changes-card"
      tone="accent"
      title={t('changes.title')}
      subtitle={t('changes.count', { count: sum(entries, (entry) => entry.changes.length) })}
      onPress={() => router.navigate('/changes')}
    >
      <Column marginBottom={-SPACE.sm}>
        {entries.slice(0, PREVIEW_ENTRY_COUNT).map((entry) => (
          <ChangeEntryRow key={`${entry.date} ${entry.code}`} entry={entry} isPreview />
        ))}
      </Column>
    </Card>
  );
}
