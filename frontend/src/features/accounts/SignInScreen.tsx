import { TIER_FEATURES } from '@sanwen/core';
import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppIntroduction } from '@/components/AppIntroduction';
import { StackFrame } from '@/components/screen/StackScreen';
import { useScrollProps } from '@/components/screen/useScrollProps';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useOpenLegalPage } from '@/hooks/useOpenLegalPage';
import { useIsSignedIn } from '@/hooks/useSession';
import { SignInButtons } from './SignInButtons';

const LEGAL_PAGES = ['terms', 'privacy'] as const;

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
          <AppIntroduction />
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
