import {
  type InstitutionTotals,
  INVESTORS,
  MAIN_BOARDS,
  type MarketDayFigures,
} from '@sanwen/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SignedText } from '@/components/SignedText';
import { Column, Divider, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getDirectionTone } from '@/constants/tones';
import { useFormat } from '@/hooks/useFormat';
import { createBarScale } from './barScale';
import { BreadthBar } from './BreadthBar';
import { RowBar } from './RowBar';

const BOARD_SCOPES = ['both', ...MAIN_BOARDS] as const;
type BoardScope = (typeof BOARD_SCOPES)[number];

function InstitutionColumns({ totals }: { totals: InstitutionTotals }): ReactElement {
  const { t } = useTranslation();
  const { formatTwd } = useFormat();
  const getBarFraction = createBarScale(INVESTORS.map((investor) => totals[investor]));
  return (
    <Row flexWrap="wrap" gap="$sm">
      {INVESTORS.map((investor) => (
        <Column key={investor} flexGrow={1} minWidth="30%" gap="$xxs">
          <Text variant="label">{t(`investors.${investor}`)}</Text>
          <SignedText
            testID={`total-${investor}`}
            variant="value"
            tabular={false}
            value={totals[investor]}
          >
            {formatTwd(totals[investor], { signed: true })}
          </SignedText>
          <RowBar
            fraction={getBarFraction(totals[investor])}
            tone={getDirectionTone(totals[investor])}
          />
        </Column>
      ))}
    </Row>
  );
}

interface MarketActivityCardProps {
  day: MarketDayFigures;
  /** Lets the user narrow the figures to one board, as the news reports them. */
  hasBoardControl?: boolean;
}

/** The day's three institutional totals and its breadth. */
export function MarketActivityCard({
  day,
  hasBoardControl,
}: MarketActivityCardProps): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const [scope, setScope] = useState<BoardScope>('both');
  const totals = scope === 'both' ? day.instTotals : day.instTotalsByBoard[scope];
  const getScopeName = (value: BoardScope): string =>
    value === 'both' ? t('institutions.bothBoards') : t(`common:markets.${value}`);
  const scopeName = getScopeName(scope);
  return (
    <Card
      tone="accent"
      title={t('institutions.title')}
      accessory={
        <Text variant="small" muted>
          {totals?.isEstimate ? t('institutions.estimatedScope', { scope: scopeName }) : scopeName}
        </Text>
      }
    >
      {totals ? (
        <InstitutionColumns totals={totals} />
      ) : (
        <Notice text={t('institutions.missing')} />
      )}
      <Divider />
      <BreadthBar breadth={scope === 'both' ? day.breadth : day.breadthByBoard[scope]} />
      {hasBoardControl && (
        <SegmentedControl
          label={t('institutions.board')}
          options={BOARD_SCOPES.map((value) => ({ value, label: getScopeName(value) }))}
          value={scope}
          onChange={setScope}
        />
      )}
    </Card>
  );
}
