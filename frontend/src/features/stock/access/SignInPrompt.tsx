import { TIER_FEATURES } from '@sanwen/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QuestionList } from '@/components/AppIntroduction';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useSession } from '@/hooks/useSession';

export function SignInPrompt({ code }: { code: string }): ReactElement {
  const { t } = useTranslation(['stock', 'common']);
  const setRequestedStockCode = useSession((state) => state.setRequestedStockCode);

  function openSignIn(): void {
    setRequestedStockCode(code);
    router.navigate('/sign-in');
  }

  return (
    <Card
      tone="accent"
      title={t('signIn.title')}
      subtitle={t('common:more.signedOutDetail', { limit: TIER_FEATURES.free.dailyViewLimit })}
    >
      <QuestionList />
      <Button label={t('common:actions.signIn')} onPress={openSignIn} />
    </Card>
  );
}
