import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import type { SectionProps } from '../sectionTypes';

export function TechnicalsCard({ title }: SectionProps<'technicals'>): ReactElement {
  return <Card title={title} />;
}
