import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppIntroduction } from '@/components/AppIntroduction';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Column } from '@/components/Stack';
import { COLORS, SPACE } from '@/constants/tokens';
import { useOpenLegalPage } from '@/hooks/useOpenLegalPage';
import { usePreferences } from '@/hooks/usePreferences';

export function FirstLaunchDisclaimer(): ReactElement | null {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const openLegalPage = useOpenLegalPage();
  const hasAccepted = usePreferences((state) => state.hasAcceptedDisclaimer);
  const updatePreferences = usePreferences((state) => state.updatePreferences);
  if (hasAccepted) return null;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('disclaimer.title')}
      onRequestClose={() => BackHandler.exitApp()}
    >
      <ScrollView
        style={styles.page}
        contentContainerStyle={[
          styles.content,
          { paddingTop: insets.top + SPACE.xl, paddingBottom: insets.bottom + SPACE.lg },
        ]}
      >
        <AppIntroduction />
        <Notice title={t('disclaimer.title')} text={t('disclaimer.text')} />
        <Column gap="$xs">
          <Button
            label={t('disclaimer.accept')}
            onPress={() => updatePreferences({ hasAcceptedDisclaimer: true })}
          />
          <Button
            variant="link"
            label={t('disclaimer.readFull')}
            onPress={() => openLegalPage('disclaimer')}
          />
        </Column>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: COLORS.page },
  content: {
    flexGrow: 1,
    gap: SPACE.lg,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    paddingHorizontal: SPACE.xl,
  },
});
