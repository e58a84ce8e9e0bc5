import type { IsoDate } from '@sanwen/core';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { usePendingAction } from '@/hooks/usePendingAction';
import { Icon } from '../Icon';
import { Logo } from '../Logo';
import { Column, Row } from '../Stack';
import { StaleBanner } from '../StaleBanner';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { ScreenFrame } from './ScreenFrame';
import { useScrollProps } from './useScrollProps';

/** The part of a `Resource` that a screen needs for its date, banner and refresh. */
export interface DatedResource {
  data: { asOf: IsoDate | null } | undefined;
  isStale: boolean;
  refresh(): Promise<void>;
}

/** A tab's search bar, for a screen that brings its own list. */
export function TabFrame({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation('search');
  const topBar = (
    <>
      <Logo size={32} />
      <Touchable
        testID="open-search"
        accessibilityHint={t('open')}
        onPress={() => router.navigate('/search')}
        layout={{
          flex: 1,
          flexDirection: 'row',
          alignItems: 'center',
          gap: '$sm',
          paddingHorizontal: '$md',
          borderRadius: '$panel',
          borderWidth: 1,
          borderColor: '$outline',
          backgroundColor: '$card',
        }}
      >
        <Icon name="search" size={18} />
        <Text muted fontWeight="700" numberOfLines={1} flex={1}>
          {t('placeholder')}
        </Text>
      </Touchable>
    </>
  );
  return <ScreenFrame topBar={topBar}>{children}</ScreenFrame>;
}

interface TabHeadingProps {
  title: string;
  resource?: DatedResource;
}

/** A tab's title, the date of its data (press to refresh) and the offline banner. */
export function TabHeading({ title, resource }: TabHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isRefreshing, startRefresh] = usePendingAction(resource?.refresh);
  const asOf = resource?.data?.asOf;
  return (
    <Column gap="$sm">
      <Row minHeight="$touch" justifyContent="space-between" flexWrap="wrap" columnGap="$sm">
        <Text role="heading" aria-level={1} variant="title">
          {title}
        </Text>
        {asOf ? (
          <Touchable
            testID="refresh"
            accessibilityHint={t('actions.refresh')}
            disabled={isRefreshing}
            onPress={startRefresh}
            layout={{ flexDirection: 'row', alignItems: 'center', gap: 6 }}
          >
            <Text variant="small" muted>
              {t('asOf', { date: formatDate(asOf) })}
            </Text>
            <Icon name="refresh" size={13} />
          </Touchable>
        ) : null}
      </Row>
      {asOf && resource.isStale ? <StaleBanner asOf={asOf} /> : null}
    </Column>
  );
}

export function TabScreen({
  title,
  resource,
  children,
}: TabHeadingProps & { children: ReactNode }): ReactElement {
  const scrollProps = useScrollProps(resource?.refresh);
  return (
    <TabFrame>
      <ScrollView {...scrollProps}>
        <TabHeading title={title} resource={resource} />
        {children}
      </ScrollView>
    </TabFrame>
  );
}
