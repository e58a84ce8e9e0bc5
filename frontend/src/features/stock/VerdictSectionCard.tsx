import type { StockPage } from '@sanwen/core';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/Card';
import { VerdictChip } from '@/components/VerdictChip';
import { getVerdictTone, type VerdictTopic } from '@/constants/verdicts';

interface VerdictSectionCardProps {
  page: StockPage;
  topic: VerdictTopic;
  title: string;
  subtitle?: string;
  children: ReactNode;
}

/** A card that carries its verdict's chip and colour. */
export function VerdictSectionCard({
  page,
  topic,
  ...cardProps
}: VerdictSectionCardProps): ReactElement {
  return (
    <Card
      {...cardProps}
      tone={getVerdictTone(page.verdicts[topic])}
      accessory={<VerdictChip stock={page} topic={topic} />}
    />
  );
}
