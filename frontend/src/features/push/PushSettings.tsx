import { PUSH_TOPICS, pushEndpoints, type PushOptIns, type PushTopic } from '@sanwen/core';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Column } from '@/components/Stack';
import { SwitchRow } from '@/components/SwitchRow';
import { showToast } from '@/components/Toast';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useLanguage } from '@/hooks/useLanguage';
import { useResource } from '@/hooks/useResource';
import { useRuntime } from '@/services/runtime';
import type { Push } from './push';

const TOPIC_ICONS = { dailySummary: 'document', watchlistDigest: 'star' } as const;

function PushSwitches({ push }: { push: Push }): ReactElement {
  const { t } = useTranslation('watchlist');
  const { api } = useRuntime();
  const language = useLanguage();
  const isAppActive = useIsAppActive();
  const getErrorMessage = useErrorMessage();
  const showErrorToast = useErrorToast();
  const resource = useResource(pushEndpoints.getPushOptIns);
  const [pendingOptIns, setPendingOptIns] = useState<Partial<PushOptIns>>();
  const [hasPermission, setHasPermission] = useState(true);
  const optIns = { ...resource.data, ...pendingOptIns };
  const isAnyTopicOn = PUSH_TOPICS.some((topic) => resource.data?.[topic]);

  // The user can change the permission in the system's settings while the app is in the background.
  useEffect(() => {
    if (!isAppActive) return;
    push.register().then(
      (token) => setHasPermission(token !== null),
      () => undefined,
    );
  }, [push, isAppActive]);

  /** Returns false, after telling the user, when permission is denied. */
  async function registerDevice(): Promise<boolean> {
    const token = (await push.requestPermission()) ? await push.register() : null;
    if (token === null) {
      showToast({ message: t('push.denied'), kind: 'warning' });
      return false;
    }
    await api.call(pushEndpoints.updatePush, { body: { token, language } });
    setHasPermission(true);
    return true;
  }

  async function saveOptIn(topic: PushTopic, isOn: boolean): Promise<void> {
    if (isOn && !(await registerDevice())) return;
    await api.call(pushEndpoints.updatePush, { body: { [topic]: isOn } });
    await resource.refresh();
  }

  function changeOptIn(topic: PushTopic, isOn: boolean): void {
    setPendingOptIns({ [topic]: isOn });
    void saveOptIn(topic, isOn)
      .catch(showErrorToast)
      .finally(() => setPendingOptIns(undefined));
  }

  return (
    <>
      <Column>
        {PUSH_TOPICS.map((topic) => (
          <SwitchRow
            key={topic}
            icon={TOPIC_ICONS[topic]}
            title={t(`push.${topic}.title`)}
            detail={t(`push.${topic}.detail`)}
            isOn={optIns[topic] ?? false}
            isDisabled={!resource.data || pendingOptIns !== undefined}
            onChange={(isOn) => changeOptIn(topic, isOn)}
          />
        ))}
      </Column>
      {resource.error && (
        <Notice tone="amber" icon="alert" text={getErrorMessage(resource.error)} />
      )}
      {isAnyTopicOn && !hasPermission && (
        <>
          <Notice tone="amber" icon="bell" text={t('push.notAllowed')} />
          <Button
            variant="secondary"
            label={t('push.allow')}
            onPress={() => void registerDevice().catch(showErrorToast)}
          />
        </>
      )}
    </>
  );
}

/** For a signed-in user. */
export function PushSettings(): ReactElement {
  const { t } = useTranslation('watchlist');
  const { push } = useRuntime().services;
  return (
    <Card title={t('push.title')} subtitle={push && t('push.subtitle')}>
      {push ? <PushSwitches push={push} /> : <Notice icon="bell" text={t('push.unavailable')} />}
    </Card>
  );
}
