import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import type { SectionProps } from '../sectionTypes';

export function PriceCard({ title }: SectionProps<'price'>): ReactElement {
  return <Card title={title} />;
}
