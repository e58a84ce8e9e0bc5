import { type IndustryFlow, pickTopIndustries } from '@sanwen/core';
import { sum } from 'd3-array';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { SignedText } from '@/components/SignedText';
import { Column, Divider, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getDirectionTone } from '@/constants/tones';
import { useFormat } from '@/hooks/useFormat';
import { FlowBars } from './FlowBars';
import { toFlowRows } from './flowRows';

const COLLAPSED_ROWS_PER_SIDE = 5;

function SideTotal({ label, amount }: { label: string; amount: number }): ReactElement {
  const { formatTwd } = useFormat();
  return (
    <Row gap="$sm" justifyContent="space-between">
      <Text variant="small" muted>
        {label}
      </Text>
      <SignedText variant="small" fontWeight="700" value={amount}>
        {formatTwd(amount, { signed: true })}
      </SignedText>
    </Row>
  );
}

interface IndustryFlowCardProps {
  industries: IndustryFlow[];
  onSelect(industry: string): void;
}

export function IndustryFlowCard({ industries, onSelect }: IndustryFlowCardProps): ReactElement {
  const { t } = useTranslation('market');
  const { formatTwd } = useFormat();
  const [isExpanded, setIsExpanded] = useState(false);
  const sides = pickTopIndustries(industries, industries.length);
  const allRows = toFlowRows(sides);
  const topRows = toFlowRows(pickTopIndustries(industries, COLLAPSED_ROWS_PER_SIDE));
  if (allRows.length === 0) return <Notice text={t('flows.empty')} />;

  const inflow = sum(sides.bought, (row) => row.netFlow);
  const outflow = sum(sides.sold, (row) => row.netFlow);
  const netFlow = inflow + outflow;
  return (
    <Card tone={getDirectionTone(netFlow)}>
      <Row justifyContent="space-between" alignItems="flex-end" flexWrap="wrap" columnGap="$sm">
        <Column>
          <Text role="heading" aria-level={2} variant="control" color="$softText">
            {t(netFlow < 0 ? 'flows.netOutflow' : 'flows.netInflow')}
          </Text>
          <SignedText testID="net-flow" variant="verdict" value={netFlow}>
            {formatTwd(netFlow, { signed: true })}
          </SignedText>
        </Column>
        <Column paddingBottom="$xs">
          <SideTotal label={t('flows.inflow')} amount={inflow} />
          <SideTotal label={t('flows.outflow')} amount={outflow} />
        </Column>
      </Row>
      <Divider />
      <FlowBars rows={isExpanded ? allRows : topRows} onSelect={onSelect} />
      {allRows.length > topRows.length && (
        <Button
          variant="neutral"
          icon={isExpanded ? 'chevronUp' : 'chevronDown'}
          label={isExpanded ? t('flows.showFewer') : t('flows.showAll', { count: allRows.length })}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  );
}
