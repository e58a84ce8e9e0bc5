import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { COLORS, MAX_CONTENT_WIDTH, SPACE } from '@/constants/tokens';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

const TABS = [
  { name: 'index', icon: 'trend' },
  { name: 'rankings', icon: 'bars' },
  { name: 'flows', icon: 'flows' },
  { name: 'watchlist', icon: 'star' },
  { name: 'more', icon: 'more' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const activeName = state.routes[state.index]?.name;
  return (
    <Column
      role="navigation"
      alignItems="center"
      paddingHorizontal="$sm"
      paddingTop="$xs"
      paddingBottom={Math.max(insets.bottom, SPACE.sm)}
      backgroundColor="$page"
    >
      <Row
        role="tablist"
        width="100%"
        maxWidth={MAX_CONTENT_WIDTH}
        padding={3}
        borderRadius="$panel"
        borderWidth={1}
        borderColor="$outline"
        backgroundColor="$card"
      >
        {TABS.map(({ name, icon }) => {
          const isActive = name === activeName;
          const color = isActive ? COLORS.text : COLORS.muted;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(name)}
              layout={{
                flexGrow: 1,
                minHeight: 50,
                gap: 2,
                alignItems: 'center',
                justifyContent: 'center',
                borderRadius: '$tile',
                backgroundColor: isActive ? '$activeTab' : 'transparent',
              }}
            >
              <Icon name={icon} size={19} color={color} />
              <Text variant="caption" fontWeight="700" color={color} maxFontSizeMultiplier={1.1}>
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}
