import { marketEndpoints } from '@sanwen/core';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ResourceView } from '@/components/ResourceView';
import { StackScreen } from '@/components/screen/StackScreen';
import { Column } from '@/components/Stack';
import { useResource } from '@/hooks/useResource';
import { OUTDATED_OPACITY, useRetainedResource } from '../shared/useRetainedResource';
import { DayStepper } from './DayStepper';
import { SummaryContent } from './SummaryContent';

function selectDate(date?: string): void {
  router.setParams({ date });
}

export function SummaryScreen(): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const { date } = useLocalSearchParams<{ date?: string }>();
  const resource = useRetainedResource(
    useResource(marketEndpoints.getSummary, { query: { date } }),
  );
  const errorCode = resource.error?.code;
  return (
    <StackScreen title={t('common:more.summary')} resource={resource}>
      {errorCode === 'not_found' || errorCode === 'invalid_request' ? (
        <EmptyState icon="calendar" title={t('summary.notFound')} />
      ) : (
        <ResourceView resource={resource}>
          {(summary) => (
            <Column gap="$md" opacity={resource.isOutdated ? OUTDATED_OPACITY : 1}>
              <DayStepper summary={summary} onSelect={selectDate} />
              <SummaryContent summary={summary} />
            </Column>
          )}
        </ResourceView>
      )}
      {errorCode !== undefined && date !== undefined && (
        <Button variant="neutral" label={t('summary.showLatest')} onPress={selectDate} />
      )}
    </StackScreen>
  );
}
