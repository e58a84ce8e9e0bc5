import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/Toast';
import { COLORS } from '@/constants/tokens';
import { useWatchedCodes, useWatchlistActions } from './useWatchlist';

export function WatchStarButton({ code }: { code: string }): ReactElement {
  const { t } = useTranslation('watchlist');
  const { addStock, removeStock } = useWatchlistActions();
  const isWatched = useWatchedCodes().includes(code);

  function toggleStock(): void {
    if (isWatched) removeStock(code);
    else if (addStock(code)) showToast({ message: t('added', { code }) });
  }

  return (
    <IconButton
      icon="star"
      label={t(isWatched ? 'star.remove' : 'star.add')}
      color={isWatched ? COLORS.amber : COLORS.text}
      isFilled={isWatched}
      onPress={toggleStock}
    />
  );
}
