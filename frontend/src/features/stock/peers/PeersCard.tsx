import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import type { SectionProps } from '../sectionTypes';

export function PeersCard({ title }: SectionProps<'peers'>): ReactElement {
  return <Card title={title} />;
}
