import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Column, Row } from '@/components/Stack';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { usePreferences } from '@/hooks/usePreferences';

export function DisplayCard(): ReactElement {
  const { t } = useTranslation('settings');
  const { language, riseColor, reduceMotion, updatePreferences } = usePreferences((state) => state);
  const isReducedBySystem = useReducedMotion();
  return (
    <Card title={t('display.title')}>
      <Column gap="$sm">
        <Text variant="label">{t('display.language')}</Text>
        <SegmentedControl
          label={t('display.language')}
          options={[
            { value: 'device', label: t('display.deviceLanguage') },
            { value: 'zh-TW', label: '繁體中文' },
            { value: 'en', label: 'English' },
          ]}
          value={language}
          onChange={(value) => updatePreferences({ language: value })}
        />
      </Column>
      <Column gap="$sm">
        <Row gap="$xs">
          <Text variant="label" flex={1}>
            {t('display.colors')}
          </Text>
          <Chip tone="rise" icon="arrowUp" label={t('display.up')} />
          <Chip tone="fall" icon="arrowDown" label={t('display.down')} />
        </Row>
        <SegmentedControl
          label={t('display.colors')}
          options={[
            { value: 'red', label: t('display.redUp') },
            { value: 'green', label: t('display.greenUp') },
          ]}
          value={riseColor}
          onChange={(value) => updatePreferences({ riseColor: value })}
        />
      </Column>
      <SwitchRow
        icon="sparkle"
        title={t('display.reduceMotion')}
        detail={t(isReducedBySystem ? 'display.reducedBySystem' : 'display.reduceMotionDetail')}
        isOn={reduceMotion || isReducedBySystem}
        isDisabled={isReducedBySystem}
        onChange={(isOn) => updatePreferences({ reduceMotion: isOn })}
      />
    </Card>
  );
}
