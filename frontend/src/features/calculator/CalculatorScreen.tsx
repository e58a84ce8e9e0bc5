import { calculateDividendPosition, type Scenario } from '@sanwen/core';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Chip } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { StackFrame } from '@/components/screen/StackScreen';
import { useScrollProps } from '@/components/screen/useScrollProps';
import { StaleBanner } from '@/components/StaleBanner';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { useIsSignedIn } from '@/hooks/useSession';
import { CalculatorForm } from './CalculatorForm';
import { toDraft, useDraftStore } from './draftStore';
import { HealthPremiumCard } from './HealthPremiumCard';
import { LotComparisonCard } from './LotComparisonCard';
import { PayoutHistoryCard } from './PayoutHistoryCard';
import { ResultCard } from './ResultCard';
import { SaveActions } from './SaveActions';
import { ScenarioList } from './ScenarioList';
import { useCalculator } from './useCalculator';

export function CalculatorScreen(): ReactElement {
  const { t } = useTranslation(['calculator', 'common']);
  const { formatDate, formatNumber } = useFormat();
  const scrollProps = useScrollProps();
  const scrollView = useRef<ScrollView>(null);
  const isMotionReduced = useIsMotionReduced();
  const isSignedIn = useIsSignedIn();
  const [isTyping, setIsTyping] = useState(false);
  const draftStore = useDraftStore();
  const calculator = useCalculator();
  const { code, fields } = calculator;
  const { data: profile, isStale } = calculator.profile;
  const position = fields && calculateDividendPosition(fields, profile?.close);

  function openScenario(scenario: Scenario): void {
    draftStore.setState(toDraft(scenario));
    scrollView.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }

  // The keyboard covers the result card, so the top bar repeats its headline.
  const liveResult = isTyping && position && (
    <Chip
      testID="live-result"
      size="large"
      tone="accent"
      icon="coins"
      label={t('lots', { count: position.lots, lots: formatNumber(position.lots) })}
    />
  );

  return (
    <StackFrame
      title={t('common:more.calculator')}
      subtitle={profile && t('common:asOf', { date: formatDate(profile.asOf) })}
      accessory={liveResult}
    >
      <ScrollView ref={scrollView} {...scrollProps}>
        {profile && isStale && <StaleBanner asOf={profile.asOf} />}
        <CalculatorForm calculator={calculator} onFocusChange={setIsTyping} />
        {fields && position ? (
          <ResultCard position={position} hasStock={code !== null} profile={profile}>
            <SaveActions
              fields={fields}
              openScenarioId={calculator.scenarioId}
              onSaved={calculator.closeScenario}
            />
          </ResultCard>
        ) : (
          <EmptyState icon="coins" title={t('empty.title')} detail={t('empty.detail')} />
        )}
        {fields && profile && <LotComparisonCard inputs={fields} profile={profile} />}
        {profile && <PayoutHistoryCard profile={profile} />}
        {position && <HealthPremiumCard annualIncome={position.annualIncome} profile={profile} />}
        {isSignedIn && <ScenarioList onOpen={openScenario} />}
        <Text variant="small" muted textAlign="center">
          {t('disclaimer')}
        </Text>
      </ScrollView>
    </StackFrame>
  );
}
