import type { IsoDate, SummaryReply } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';

interface DayStepperProps {
  summary: Pick<SummaryReply, 'asOf' | 'previousDate' | 'nextDate'>;
  onSelect(date: IsoDate): void;
}

/** Steps between published days. */
export function DayStepper({ summary, onSelect }: DayStepperProps): ReactElement {
  const { t } = useTranslation('market');
  const { formatDate, formatWeekday } = useFormat();
  const { asOf, previousDate, nextDate } = summary;
  return (
    <Row borderRadius="$pill" backgroundColor="$inset">
      <IconButton
        icon="chevronLeft"
        label={t('summary.previousDay')}
        isOutlined={false}
        isDisabled={!previousDate}
        onPress={() => previousDate && onSelect(previousDate)}
      />
      <Text testID="summary-date" variant="strong" textAlign="center" flex={1}>
        {t('summary.day', { date: formatDate(asOf), weekday: formatWeekday(asOf) })}
      </Text>
      <IconButton
        icon="chevronRight"
        label={t('summary.nextDay')}
        isOutlined={false}
        isDisabled={!nextDate}
        onPress={() => nextDate && onSelect(nextDate)}
      />
    </Row>
  );
}
