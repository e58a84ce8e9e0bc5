import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import type { SectionProps } from '../sectionTypes';

export function TenYearCard({ title }: SectionProps<'tenYear'>): ReactElement {
  return <Card title={title} />;
}
