import type { IsoDate } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks/useFormat';
import { Notice } from './Notice';

export function StaleBanner({ asOf }: { asOf: IsoDate }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return (
    <Notice
      testID="stale-banner"
      tone="amber"
      icon="offline"
      title={t('stale.title', { date: formatDate(asOf) })}
      text={t('stale.detail')}
    />
  );
}
