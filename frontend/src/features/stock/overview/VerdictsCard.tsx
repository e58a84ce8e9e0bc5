import type { StockHeader, StockPage } from '@sanwen/core';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Column, Divider, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { VerdictChip } from '@/components/VerdictChip';
import { getVerdictTone, VERDICT_TOPICS, type VerdictTopic } from '@/constants/verdicts';
import { EVIDENCE_WRITERS } from './evidence';
import { VerdictGlyph } from './VerdictGlyph';

interface VerdictsCardProps {
  stock: StockHeader;
  /** Absent behind the paywall, where only the verdict words are known. */
  details?: { page: StockPage; onSelect(topic: VerdictTopic): void };
}

function VerdictRow({
  stock,
  details,
  topic,
}: VerdictsCardProps & { topic: VerdictTopic }): ReactElement {
  const { t } = useTranslation('stock');
  const question = useTranslation().t(`questions.${topic}`);
  const heading = (
    <Row gap="$md">
      <VerdictGlyph
        topic={topic}
        tone={getVerdictTone(stock.verdicts[topic])}
        page={details?.page}
      />
      <Column flex={1} gap={3}>
        <Text fontWeight="700">{question}</Text>
        <Row>
          <VerdictChip testID={`verdict-${topic}`} stock={stock} topic={topic} size="large" />
        </Row>
      </Column>
      {details && <Icon name="chevronRight" size={16} />}
    </Row>
  );
  if (!details) return heading;
  return (
    <Touchable
      testID={`question-${topic}`}
      onPress={() => details.onSelect(topic)}
      layout={{ gap: 6 }}
    >
      {heading}
      <Text variant="note" color="$softText">
        {EVIDENCE_WRITERS[topic](t, details.page)}
      </Text>
    </Touchable>
  );
}

export function VerdictsCard(props: VerdictsCardProps): ReactElement {
  return (
    <Card tone="accent" testID="verdicts-card">
      {VERDICT_TOPICS.map((topic, index) => (
        <Fragment key={topic}>
          {index > 0 && <Divider />}
          <VerdictRow {...props} topic={topic} />
        </Fragment>
      ))}
    </Card>
  );
}
