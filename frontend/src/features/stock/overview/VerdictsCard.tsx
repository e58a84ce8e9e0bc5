import type { StockHeader, StockPage } from '@sanwen/core';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Icon, IconTile } from '@/components/Icon';
import { Divider, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { VerdictChip } from '@/components/VerdictChip';
import {
  getVerdictTone,
  VERDICT_ICONS,
  VERDICT_TOPICS,
  type VerdictTopic,
} from '@/constants/verdicts';
import { EVIDENCE_WRITERS } from './evidence';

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
    <Row gap={10}>
      <IconTile
        name={VERDICT_ICONS[topic]}
        tone={getVerdictTone(stock.verdicts[topic])}
        size={30}
      />
      <Text variant="strong" flex={1}>
        {question}
      </Text>
      <Row maxWidth="50%">
        <VerdictChip testID={`verdict-${topic}`} stock={stock} topic={topic} size="large" />
      </Row>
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
      <Row gap="$sm">
        <Text variant="note" color="$softText" flex={1}>
          {EVIDENCE_WRITERS[topic](t, details.page)}
        </Text>
        <Icon name="chevronDown" size={16} />
      </Row>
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
