import { NEW_STREAK_DAYS, type StockChange } from '@sanwen/core';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/components/iconPaths';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getDirectionTone, type Tone } from '@/constants/tones';
import { getVerdictTone, VERDICT_ICONS, type VerdictWord } from '@/constants/verdicts';
import { EVENT_APPEARANCES } from '@/features/calendar/eventAppearances';
import { useFormat } from '@/hooks/useFormat';
import { useTones } from '@/hooks/useTones';
import type { Formatter } from '@/utils/formatter';

const NAMESPACES = ['watchlist', 'common', 'stock'] as const;

interface ChangeDescription {
  icon: IconName;
  tone: Tone;
  subject: string;
  /** Follows `subject`, in bold and in the colour of `tone`. */
  outcome: string;
}

function describeChange(
  t: TFunction<typeof NAMESPACES>,
  format: Formatter,
  change: StockChange,
): ChangeDescription {
  const getVerdictName = (verdict: VerdictWord | null): string =>
    verdict ? t(`changes.verdicts.${verdict}`) : t('common:notApplicable');

  switch (change.type) {
    case 'valuation':
    case 'institutions':
    case 'health':
      return {
        icon: VERDICT_ICONS[change.type],
        tone: getVerdictTone(change.after),
        subject: t(`changes.${change.type}`, { before: getVerdictName(change.before) }),
        outcome: getVerdictName(change.after),
      };
    case 'health_check':
      return {
        icon: change.isPassed ? 'check' : 'close',
        tone: change.isPassed ? 'accent' : 'amber',
        subject: t('changes.healthCheck', {
          check: t(`stock:health.checks.${change.checkId}.name`),
        }),
        outcome: t(change.isPassed ? 'changes.nowPasses' : 'changes.nowFails'),
      };
    case 'revenue':
      return {
        icon: 'bars',
        tone: getDirectionTone(change.growthPct),
        subject: t('changes.revenue', {
          month: format.formatMonthName(Number(change.month.slice(5))),
          amount: format.formatTwd(change.revenueTwd),
        }),
        outcome:
          change.growthPct === null
            ? ''
            : t('changes.revenueGrowth', {
                percent: format.formatPercent(change.growthPct, { digits: 1, signed: true }),
              }),
      };
    case 'ex_dividend':
      return {
        ...EVENT_APPEARANCES.ex_dividend,
        subject: t('changes.exDividend', {
          amount: format.formatNumber(change.cashPerShare, { maxDigits: 3 }),
        }),
        outcome: format.formatMonthDay(change.eventDate),
      };
    case 'conference':
      return {
        ...EVENT_APPEARANCES.conference,
        subject: t('changes.conference'),
        outcome: [format.formatMonthDay(change.eventDate), change.time].filter(Boolean).join(' '),
      };
    case 'streak':
      return {
        icon: 'streak',
        tone: getDirectionTone(change.netShares),
        subject: t(`changes.streak.${change.direction}`, {
          investor: t(`common:investors.${change.investor}`),
          dayCount: NEW_STREAK_DAYS,
        }),
        outcome: `${format.formatLots(change.netShares, { signed: true })} ${t('common:lots')}`,
      };
  }
}

export function ChangeLine({ change }: { change: StockChange }): ReactElement {
  const { t } = useTranslation(NAMESPACES);
  const format = useFormat();
  const { icon, tone, subject, outcome } = describeChange(t, format, change);
  const { color } = useTones()[tone];
  return (
    <Row gap={6} alignItems="flex-start">
      <Column paddingTop={2}>
        <Icon name={icon} size={15} color={color} />
      </Column>
      <Text variant="note" color="$softText" flex={1}>
        {subject}{' '}
        <Text variant="note" fontWeight="700" color={color}>
          {outcome}
        </Text>
      </Text>
    </Row>
  );
}
