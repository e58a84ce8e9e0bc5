import { openBrowserAsync } from 'expo-web-browser';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { StackScreen } from '@/components/screen/StackScreen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { VERDICT_ICONS, VERDICT_TOPICS } from '@/constants/verdicts';
import type { methodology } from '@/locales/en/methodology';
import { HealthCheckRules } from './HealthCheckRules';
import { VerdictRules } from './VerdictRules';

const TABS = ['verdicts', 'figures', 'sources'] as const;

const FIGURE_TOPICS = [
  { topic: 'prices', icon: 'trend' },
  { topic: 'technicals', icon: 'bars' },
  { topic: 'income', icon: 'coins' },
  { topic: 'market', icon: 'flows' },
] as const;

const SOURCES = [
  { source: 'twse', url: 'https://www.twse.com.tw' },
  { source: 'tpex', url: 'https://www.tpex.org.tw' },
  { source: 'mops', url: 'https://mops.twse.com.tw' },
] as const;

function Definitions({ topic }: { topic: keyof typeof methodology.definitions }): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Column gap="$md">
      {t(`methodology.definitions.${topic}`, { returnObjects: true }).map(({ term, text }) => (
        <Column key={term} gap="$xxs">
          <Text fontWeight="700">{term}</Text>
          <Text variant="note" muted>
            {text}
          </Text>
        </Column>
      ))}
    </Column>
  );
}

function VerdictCards(): ReactElement[] {
  const { t } = useTranslation();
  return VERDICT_TOPICS.map((topic) => (
    <Card key={topic} tone="accent" icon={VERDICT_ICONS[topic]} title={t(`questions.${topic}`)}>
      <VerdictRules topic={topic} />
      {topic === 'health' && <HealthCheckRules />}
      <Definitions topic={topic} />
    </Card>
  ));
}

function FigureCards(): ReactElement[] {
  const { t } = useTranslation('settings');
  return FIGURE_TOPICS.map(({ topic, icon }) => (
    <Card key={topic} tone="accent" icon={icon} title={t(`methodology.titles.${topic}`)}>
      <Definitions topic={topic} />
    </Card>
  ));
}

function SourceCards(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <>
      <Card tone="accent" icon="bank" title={t('methodology.titles.sources')}>
        <Column>
          {SOURCES.map(({ source, url }) => (
            <ListRow
              key={source}
              title={t(`methodology.sources.${source}.name`)}
              detail={t(`methodology.sources.${source}.detail`)}
              accessory={<Icon name="external" size={18} />}
              onPress={() => void openBrowserAsync(url)}
            />
          ))}
        </Column>
      </Card>
      <Card tone="accent" icon="clock" title={t('methodology.titles.coverage')}>
        <Definitions topic="coverage" />
      </Card>
    </>
  );
}

export function MethodologyScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const [tab, setTab] = useState<(typeof TABS)[number]>('verdicts');
  return (
    <StackScreen title={t('methodology.title')}>
      <SegmentedControl
        label={t('methodology.title')}
        options={TABS.map((value) => ({ value, label: t(`methodology.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'verdicts' && <VerdictCards />}
      {tab === 'figures' && <FigureCards />}
      {tab === 'sources' && <SourceCards />}
      <Notice title={t('common:disclaimer.title')} text={t('common:disclaimer.text')} />
    </StackScreen>
  );
}
