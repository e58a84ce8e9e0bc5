import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use } from 'react';
import { RefreshControl, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, SPACE } from '@/constants/tokens';
import { usePendingAction } from '@/hooks/usePendingAction';
import { useGutter } from './useGutter';

type ScreenScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'refreshControl'
>;

/** The padding and pull-to-refresh props of a screen's ScrollView or list. */
export function useScrollProps(
  onRefresh?: () => Promise<unknown>,
  gap: number = SPACE.md,
  isPullEnabled = true,
): ScreenScrollProps {
  const gutter = useGutter();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const [isRefreshing, startRefresh] = usePendingAction(onRefresh);
  return {
    contentContainerStyle: {
      gap,
      paddingHorizontal: gutter,
      paddingTop: SPACE.md,
      paddingBottom: SPACE.lg + (isAboveTabBar ? 0 : insets.bottom),
    },
    keyboardShouldPersistTaps: 'handled',
    refreshControl: onRefresh && (
      <RefreshControl
        enabled={isPullEnabled || isRefreshing}
        refreshing={isRefreshing}
        onRefresh={startRefresh}
        tintColor={COLORS.accent}
        colors={[COLORS.accent]}
        progressBackgroundColor={COLORS.raised}
      />
    ),
  };
}
