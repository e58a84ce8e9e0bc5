import { HEALTH_CHECK_IDS } from '@sanwen/core';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Divider, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { formatHealthRule } from '@/features/stock/health/healthFormat';

export function HealthCheckRules(): ReactElement {
  const { t } = useTranslation('stock');
  return (
    <Column gap="$sm">
      {HEALTH_CHECK_IDS.map((checkId) => (
        <Fragment key={checkId}>
          <Column>
            <Row justifyContent="space-between" flexWrap="wrap" columnGap="$sm">
              <Text fontWeight="700">{t(`health.checks.${checkId}.name`)}</Text>
              <Text variant="small" color="$accent" flexShrink={1}>
                {formatHealthRule(t, checkId)}
              </Text>
            </Row>
            <Text variant="small" muted>
              {t(`health.checks.${checkId}.trend`)}
            </Text>
          </Column>
          <Divider />
        </Fragment>
      ))}
    </Column>
  );
}
