import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import type { SectionProps } from '../sectionTypes';

export function PriceMapCard({ title }: SectionProps<'priceMap'>): ReactElement {
  return <Card title={title} />;
}
