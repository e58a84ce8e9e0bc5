import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useOpenLegalPage } from '@/hooks/useOpenLegalPage';

export function DisclaimerFooter(): ReactElement {
  const { t } = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <Column alignItems="center" paddingTop="$md" paddingHorizontal="$md">
      <Text variant="small" muted textAlign="center">
        {t('disclaimer.text')}
      </Text>
      <Button
        variant="link"
        label={t('disclaimer.readFull')}
        onPress={() => openLegalPage('disclaimer')}
      />
    </Column>
  );
}
