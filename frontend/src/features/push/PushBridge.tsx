import { pushEndpoints, type PushTarget, pushTargetSchema } from '@sanwen/core';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '@/components/Toast';
import { useWatchlistStore } from '@/features/watchlist/useWatchlist';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLanguage } from '@/hooks/useLanguage';
import { useSession } from '@/hooks/useSession';
import { useRuntime } from '@/services/runtime';
import { openTab } from '@/utils/openTab';
import type { ReceivedPush } from './push';

function openTarget({ screen, date }: PushTarget): void {
  if (screen === 'summary') router.navigate(`/summary?date=${date}`);
  else openTab('/watchlist');
}

/** Keeps this device's token and language current on the server, and handles received messages. */
export function PushBridge(): null {
  const { t } = useTranslation('watchlist');
  const { api, services } = useRuntime();
  const { push } = services;
  const watchlistStore = useWatchlistStore();
  const sessionToken = useSession((state) => state.token);
  const language = useLanguage();
  const isAppActive = useIsAppActive();
  const isOffline = useIsOffline();

  const handleMessage = useEffectEvent(({ title, data, wasTapped }: ReceivedPush) => {
    const target = pushTargetSchema.safeParse(data).data;
    if (!target) return;
    // A watchlist screen that already has focus sends no request of its own.
    if (target.screen === 'watchlist' && sessionToken) {
      void watchlistStore.getState().reloadWatchlist();
    }
    if (wasTapped) openTarget(target);
    else
      showToast({
        message: title,
        action: { label: t('push.open'), onPress: () => openTarget(target) },
      });
  });

  useEffect(() => push?.onReceive((message) => handleMessage(message)), [push]);

  useEffect(() => {
    if (!push || !sessionToken || !isAppActive || isOffline) return;
    push
      .register()
      .then(async (token) => {
        if (token) await api.call(pushEndpoints.updatePush, { body: { token, language } });
      })
      // Registration repeats whenever the app returns to the foreground or reconnects.
      .catch(() => undefined);
  }, [api, push, sessionToken, language, isAppActive, isOffline]);

  return null;
}
