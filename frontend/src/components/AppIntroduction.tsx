import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '@/constants/tones';
import { VERDICT_ICONS, VERDICT_TOPICS, type VerdictTopic } from '@/constants/verdicts';
import { ListRow } from './ListRow';
import { Logo } from './Logo';
import { Column } from './Stack';
import { Text } from './Text';

/** The colours of the logo's three bars. */
const TOPIC_TONES: Record<VerdictTopic, Tone> = {
  valuation: 'amber',
  institutions: 'rise',
  health: 'accent',
};

export function QuestionList(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column>
      {VERDICT_TOPICS.map((topic) => (
        <ListRow
          key={topic}
          icon={VERDICT_ICONS[topic]}
          tone={TOPIC_TONES[topic]}
          title={t(`questions.${topic}`)}
          detail={t(`questionMethods.${topic}`)}
        />
      ))}
    </Column>
  );
}

/** The app's name and its three questions. */
export function AppIntroduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="$lg">
      <Column gap="$xs">
        <Logo size={56} />
        <Text role="heading" aria-level={1} variant="hero" marginTop="$sm">
          Sanwen 三問
        </Text>
        <Text variant="strong" fontWeight="500" muted>
          {t('tagline')}
        </Text>
      </Column>
      <QuestionList />
    </Column>
  );
}
