import { TIER_FEATURES } from '@sanwen/core';
import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Logo } from '@/components/Logo';
import { StackFrame } from '@/components/screen/StackScreen';
import { useScrollProps } from '@/components/screen/useScrollProps';
import { Column, Inset, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { VERDICT_TOPICS } from '@/constants/verdicts';
import { useOpenLegalPage } from '@/hooks/useOpenLegalPage';
import { useIsSignedIn } from '@/hooks/useSession';
import { QuestionIllustration } from './QuestionIllustration';
import { SignInButtons } from './SignInButtons';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

function ThreeQuestions(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column flexGrow={1} justifyContent="center" gap="$sm">
      <Row gap="$md" paddingBottom="$md" paddingHorizontal="$xs">
        <Logo size={52} />
        <Column flex={1}>
          <Text role="heading" aria-level={2} variant="title">
            Sanwen 三問
          </Text>
          <Text variant="note" muted>
            {t('tagline')}
          </Text>
        </Column>
      </Row>
      {VERDICT_TOPICS.map((topic) => (
        <Inset key={topic} flexDirection="row" alignItems="center" gap="$md" borderRadius="$panel">
          <QuestionIllustration topic={topic} />
          <Column flex={1}>
            <Text variant="strong">{t(`questions.${topic}`)}</Text>
            <Text variant="small" muted>
              {t(`questionMethods.${topic}`)}
            </Text>
          </Column>
        </Inset>
      ))}
    </Column>
  );
}

function LegalLinks(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const openLegalPage = useOpenLegalPage();
  return (
    <Row justifyContent="center" flexWrap="wrap" columnGap="$sm">
      <Text variant="caption" muted>
        {t('signIn.consent')}
      </Text>
      {LEGAL_PAGES.map((page) => (
        <Touchable
          key={page}
          role="link"
          layout={{ justifyContent: 'center' }}
          onPress={() => openLegalPage(page)}
        >
          <Text variant="caption" color="$softText" textDecorationLine="underline">
            {t(`common:more.${page}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['accounts', 'common']);
  const { contentContainerStyle } = useScrollProps();
  const isSignedIn = useIsSignedIn();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isSignedIn && isFocused) router.dismissTo('/');
  }, [isSignedIn, isFocused]);

  return (
    <StackFrame title={t('common:actions.signIn')}>
      <ScrollView contentContainerStyle={[contentContainerStyle, { flexGrow: 1 }]}>
        <Column flexGrow={1} width="100%" maxWidth={440} alignSelf="center">
          <ThreeQuestions />
          <Text variant="note" color="$softText" textAlign="center" paddingVertical="$md">
            {t('signIn.offer', { limit: TIER_FEATURES.free.dailyViewLimit })}
          </Text>
          <SignInButtons />
          <LegalLinks />
        </Column>
      </ScrollView>
    </StackFrame>
  );
}
