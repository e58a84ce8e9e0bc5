import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import type { SectionProps } from '../sectionTypes';

export function YearlyReturnsCard({ title }: SectionProps<'yearlyReturns'>): ReactElement {
  return <Card title={title} />;
}
