import { addMonths } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';

interface MonthNavigationProps {
  month: string;
  firstMonth: string;
  lastMonth: string;
  onChange(month: string): void;
  /** Without it, there is no Today button. */
  onSelectToday?(): void;
}

export function MonthNavigation({
  month,
  firstMonth,
  lastMonth,
  onChange,
  onSelectToday,
}: MonthNavigationProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatMonth } = useFormat();
  return (
    <Row paddingLeft={10} paddingVertical="$xs">
      <Text role="heading" aria-level={2} aria-live="polite" variant="cardTitle" flex={1}>
        {formatMonth(month)}
      </Text>
      {onSelectToday && <Button variant="link" label={t('today')} onPress={onSelectToday} />}
      <IconButton
        icon="chevronLeft"
        label={t('previousMonth')}
        isOutlined={false}
        isDisabled={month <= firstMonth}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <IconButton
        icon="chevronRight"
        label={t('nextMonth')}
        isOutlined={false}
        isDisabled={month >= lastMonth}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </Row>
  );
}
