import type { Peer } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Legend } from '@/components/charts/Legend';
import { Column, Inset } from '@/components/Stack';
import { Text } from '@/components/Text';
import { COLORS } from '@/constants/tokens';
import { openStock } from '@/utils/navigation';
import { usePeerText } from './usePeerText';

/** Reserved while nothing is selected too, so that selecting a row does not move the table. */
const MINIMUM_HEIGHT = 74;

interface PeerDetailProps {
  peer: Peer | undefined;
  isOwn: boolean;
}

/** The selected company's figures. Opening a stock can cost a daily view, so it takes its own tap. */
export function PeerDetail({ peer, isOwn }: PeerDetailProps): ReactElement {
  const { t } = useTranslation('stockCharts');
  const { getName, formatFigures } = usePeerText();
  return (
    <Inset
      testID="peer-detail"
      minHeight={MINIMUM_HEIGHT}
      paddingVertical="$sm"
      flexDirection="row"
      alignItems="center"
      gap="$sm"
    >
      {peer ? (
        <Column flex={1}>
          <Text variant="strong" numberOfLines={1}>
            {peer.code} {getName(peer)}
          </Text>
          <Text variant="small" color="$softText">
            {t('peers.detail', formatFigures(peer))}
          </Text>
        </Column>
      ) : (
        <Column flex={1} gap="$xs">
          <Text variant="control" color="$softText">
            {t('peers.hint')}
          </Text>
          <Legend
            items={[
              { label: t('peers.bubbleSize'), color: COLORS.purple, shape: 'dot' },
              { label: t('peers.median'), color: COLORS.muted, shape: 'dashed' },
            ]}
          />
        </Column>
      )}
      {peer && !isOwn && (
        <Button variant="secondary" label={t('peers.open')} onPress={() => openStock(peer.code)} />
      )}
    </Inset>
  );
}
