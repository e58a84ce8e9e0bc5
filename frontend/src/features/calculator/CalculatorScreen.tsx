import { calculateDividendPosition, type CalculatorField, type Scenario } from '@sanwen/core';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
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
import { KeyboardBar } from './KeyboardBar';
import { LotComparisonCard } from './LotComparisonCard';
import { PayoutHistoryCard } from './PayoutHistoryCard';
import { ResultCard } from './ResultCard';
import { SaveActions } from './SaveActions';
import { ScenarioList } from './ScenarioList';
import { useCalculator } from './useCalculator';
import { useFormScroll } from './useFormScroll';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

export function CalculatorScreen(): ReactElement {
  const { t } = useTranslation(['calculator', 'common']);
  const { formatDate } = useFormat();
  const scrollProps = useScrollProps();
  const scrollView = useRef<ScrollView>(null);
  const isMotionReduced = useIsMotionReduced();
  const isSignedIn = useIsSignedIn();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [focusedField, setFocusedField] = useState<CalculatorField | null>(null);
  const { onViewportLayout, onFormLayout } = useFormScroll(
    scrollView,
    isKeyboardVisible ? focusedField : null,
  );
  const draftStore = useDraftStore();
  const calculator = useCalculator();
  const { code, fields } = calculator;
  const { data: profile, isStale } = calculator.profile;
  const position = fields && calculateDividendPosition(fields, profile?.close);

  function openScenario(scenario: Scenario): void {
    draftStore.setState(toDraft(scenario));
    scrollView.current?.scrollTo({ y: 0, animated: !isMotionReduced });
  }

  return (
    <StackFrame
      title={t('common:more.calculator')}
      subtitle={profile && t('common:asOf', { date: formatDate(profile.asOf) })}
    >
      <ScrollView ref={scrollView} onLayout={onViewportLayout} {...scrollProps}>
        {profile && isStale && <StaleBanner asOf={profile.asOf} />}
        <View onLayout={onFormLayout}>
          <CalculatorForm calculator={calculator} onFieldFocus={setFocusedField} />
        </View>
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
      {isKeyboardVisible && <KeyboardBar position={position} />}
    </StackFrame>
  );
}
