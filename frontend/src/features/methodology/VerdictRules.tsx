import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/Chip';
import { Inset, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getVerdictTone, type VerdictTopic, type VerdictWord } from '@/constants/verdicts';

const TOPIC_VERDICTS: Record<VerdictTopic, VerdictWord[]> = {
  valuation: ['cheap', 'fair', 'expensive'],
  institutions: ['buying', 'selling', 'mixed'],
  health: ['strong', 'average', 'weak'],
};

/** Each chip of `topic`, beside the condition that produces it. */
export function VerdictRules({ topic }: { topic: VerdictTopic }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  return (
    <Inset gap="$sm">
      {TOPIC_VERDICTS[topic].map((verdict) => (
        <Row key={verdict} gap="$md">
          <Chip label={t(`common:verdicts.${verdict}`)} tone={getVerdictTone(verdict)} />
          <Text variant="note" flex={1} textAlign="right">
            {t(`methodology.verdictRules.${verdict}`)}
          </Text>
        </Row>
      ))}
    </Inset>
  );
}
