import { HEALTH_CHECK_RULES, type HealthCheck } from '@sanwen/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, IconTile } from '@/components/Icon';
import { Column, Divider, Inset, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { formatHealthFigure, formatHealthPeriod, formatHealthRule } from './healthFormat';
import { HealthTrendChart } from './HealthTrendChart';
import { STATUS_APPEARANCE } from './statusAppearance';
import { ThresholdBar } from './ThresholdBar';

function HealthCheckDetail({ check }: { check: HealthCheck }): ReactElement {
  const { t } = useTranslation('stock');
  const format = useFormat();
  return (
    <Inset gap="$sm" marginBottom="$sm">
      <Text variant="small" color="$softText">
        {t(`health.checks.${check.id}.trend`)}
      </Text>
      {check.trend.values.some((value) => value !== null) && <HealthTrendChart check={check} />}
      {check.status === 'no_data' && (
        <Text variant="small" muted>
          {t('health.noDataDetail')}
        </Text>
      )}
      {check.inputs.length > 0 && <Divider />}
      {check.inputs.map(({ name, period, value, unit }) => (
        <Row key={name + period} gap="$md">
          <Text variant="small" muted flex={1}>
            {t(`health.inputNames.${name}`)} · {formatHealthPeriod(format, period)}
          </Text>
          <Text variant="small" tabular fontWeight="700">
            {formatHealthFigure(t, format, { checkId: check.id, value, unit })}
          </Text>
        </Row>
      ))}
    </Inset>
  );
}

export function HealthCheckRow({ check }: { check: HealthCheck }): ReactElement {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { id, status, value, note } = check;
  const rule = HEALTH_CHECK_RULES[id];
  const { icon, tone, color } = STATUS_APPEARANCE[status];
  return (
    <Column testID={`health-check-${id}`}>
      <Touchable
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        layout={{ flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: '$sm' }}
      >
        <IconTile name={icon} tone={tone} size={28} />
        <Column flex={1}>
          <Row gap="$sm">
            <Text fontWeight="700" flex={1}>
              {t(`health.checks.${id}.name`)}
            </Text>
            {value !== null && (
              <Text tabular fontWeight="800">
                {formatHealthFigure(t, format, { checkId: id, value, unit: rule.unit })}
              </Text>
            )}
          </Row>
          {value !== null && <ThresholdBar value={value} rule={rule} color={color} />}
          <Row gap="$sm" alignItems="flex-start">
            <Text variant="caption" muted flex={1}>
              {note
                ? t(`health.notes.${note}`)
                : t('health.checkRule', { rule: formatHealthRule(t, id) })}
            </Text>
            <Text variant="caption" fontWeight="800" color={color}>
              {t(`health.statuses.${status}`)}
            </Text>
          </Row>
        </Column>
        <Icon name={isOpen ? 'chevronDown' : 'chevronRight'} size={16} />
      </Touchable>
      {isOpen && <HealthCheckDetail check={check} />}
    </Column>
  );
}
