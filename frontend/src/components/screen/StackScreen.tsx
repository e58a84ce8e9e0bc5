import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useFormat } from '@/hooks/useFormat';
import { goBack } from '@/utils/navigation';
import { IconButton } from '../IconButton';
import { Column } from '../Stack';
import { StaleBanner } from '../StaleBanner';
import { Text } from '../Text';
import { ScreenFrame } from './ScreenFrame';
import type { DatedResource } from './TabScreen';
import { useScrollProps } from './useScrollProps';

export function BackButton(): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon="chevronLeft" label={t('actions.back')} onPress={goBack} />;
}

interface StackFrameProps {
  title: string;
  subtitle?: string;
  /** Shown at the right end of the top bar. */
  accessory?: ReactNode;
  children: ReactNode;
}

/** A pushed screen's top bar, for a screen that brings its own list. */
export function StackFrame({
  title,
  subtitle,
  accessory,
  children,
}: StackFrameProps): ReactElement {
  const topBar = (
    <>
      <BackButton />
      <Column flex={1}>
        <Text role="heading" aria-level={1} variant="figure" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" muted numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      {accessory}
    </>
  );
  return <ScreenFrame topBar={topBar}>{children}</ScreenFrame>;
}

/** With `resource`, it also shows the data's date and the offline banner, and refreshes on pull. */
export function StackScreen({
  resource,
  subtitle,
  children,
  ...frameProps
}: StackFrameProps & { resource?: DatedResource }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const scrollProps = useScrollProps(resource?.refresh);
  const asOf = resource?.data?.asOf;
  return (
    <StackFrame
      {...frameProps}
      subtitle={subtitle ?? (asOf ? t('asOf', { date: formatDate(asOf) }) : undefined)}
    >
      <ScrollView {...scrollProps}>
        {asOf && resource.isStale ? <StaleBanner asOf={asOf} /> : null}
        {children}
      </ScrollView>
    </StackFrame>
  );
}
