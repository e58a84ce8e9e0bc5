import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { VERDICT_TOPICS } from '@/constants/verdicts';
import { Logo } from './Logo';
import { QuestionIllustration } from './QuestionIllustration';
import { Column, Inset, Row } from './Stack';
import { Text } from './Text';

export function QuestionList(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column gap="$sm">
      {VERDICT_TOPICS.map((topic) => (
        <Inset key={topic} flexDirection="row" alignItems="center" gap="$md" borderRadius="$panel">
          <QuestionIllustration topic={topic} />
          <Column flex={1}>
            <Text variant="strong">{t(`questions.${topic}`)}</Text>
            <Text variant="small" muted>
              {t(`questionMethods.${topic}`)}
            </Text>
          </Column>
        </Inset>
      ))}
    </Column>
  );
}

/** The app's name and its three questions, centred in the free height. */
export function AppIntroduction(): ReactElement {
  const { t } = useTranslation();
  return (
    <Column flexGrow={1} justifyContent="center" gap="$lg">
      <Row gap="$md" paddingHorizontal="$xs">
        <Logo size={52} />
        <Column flex={1}>
          <Text role="heading" aria-level={2} variant="title">
            Sanwen 三問
          </Text>
          <Text variant="note" muted>
            {t('tagline')}
          </Text>
        </Column>
      </Row>
      <QuestionList />
    </Column>
  );
}
