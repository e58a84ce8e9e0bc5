import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from './Card';
import { Column } from './Stack';

const LINE_WIDTHS = ['92%', '74%', '84%'] as const;

/** A card that reserves space while its content loads. */
export function SkeletonCard({ chartHeight }: { chartHeight?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card testID="skeleton">
      <Column accessible role="progressbar" aria-label={t('loading')} gap="$md">
        <Column width="48%" height={16} borderRadius="$pill" backgroundColor="$outline" />
        {chartHeight !== undefined && (
          <Column height={chartHeight} borderRadius="$tile" backgroundColor="$inset" />
        )}
        {LINE_WIDTHS.map((width) => (
          <Column
            key={width}
            width={width}
            height={13}
            borderRadius="$pill"
            backgroundColor="$raised"
          />
        ))}
      </Column>
    </Card>
  );
}
