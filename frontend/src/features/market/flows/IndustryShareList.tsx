import type { IndustryFlow } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignedText } from '@/components/SignedText';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useIndustryName } from '@/hooks/useIndustryName';
import { createBarScale } from '../shared/barScale';
import { RowBar } from '../shared/RowBar';

interface IndustryShareListProps {
  industries: IndustryFlow[];
  onSelect(industry: string): void;
}

/** The treemap's figures for every industry, largest first. */
export function IndustryShareList({ industries, onSelect }: IndustryShareListProps): ReactElement {
  const { t } = useTranslation('market');
  const { formatPercent, formatTwd } = useFormat();
  const getIndustryName = useIndustryName();
  const getBarFraction = createBarScale(industries.map((row) => row.capShare));
  const rows = [...industries].sort((left, right) => right.marketCap - left.marketCap);
  return (
    <Column>
      {rows.map(({ industry, capShare, marketCap, changePct, netFlow }) => (
        <Touchable
          key={industry}
          testID="industry-row"
          onPress={() => onSelect(industry)}
          layout={{ paddingVertical: '$sm' }}
        >
          <Row justifyContent="space-between" gap="$sm">
            <Text variant="strong" flex={1}>
              {getIndustryName(industry)}
            </Text>
            <Text testID="cap-share" variant="value" tabular>
              {formatPercent(capShare)}
            </Text>
          </Row>
          <Row flexWrap="wrap" columnGap="$sm" marginBottom="$xs">
            <SignedText variant="small" value={changePct}>
              {formatPercent(changePct, { signed: true })}
            </SignedText>
            <Text variant="small" muted flexGrow={1}>
              {`${t('treemap.metrics.flow')} `}
              <SignedText variant="small" value={netFlow}>
                {formatTwd(netFlow, { signed: true })}
              </SignedText>
            </Text>
            <Text variant="small" tabular muted>
              {formatTwd(marketCap)}
            </Text>
          </Row>
          <RowBar fraction={getBarFraction(capShare)} tone="accent" />
        </Touchable>
      ))}
    </Column>
  );
}
