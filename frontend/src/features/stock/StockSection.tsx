import { type StockPage, TIER_FEATURES } from '@sanwen/core';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useSession } from '@/hooks/useSession';
import { LockedCard } from './access/LockedCard';
import { HealthCard } from './health/HealthCard';
import { InstitutionsCard } from './institutions/InstitutionsCard';
import { PeersCard } from './peers/PeersCard';
import { PriceCard } from './price/PriceCard';
import { PriceMapCard } from './priceMap/PriceMapCard';
import { RevenueCard } from './revenue/RevenueCard';
import { findSection } from './sectionState';
import type { SectionId, SectionProps } from './sectionTypes';
import { TechnicalsCard } from './technicals/TechnicalsCard';
import { TenYearCard } from './tenYear/TenYearCard';
import { ValuationCard } from './valuation/ValuationCard';
import { YearlyReturnsCard } from './yearlyReturns/YearlyReturnsCard';

const SECTION_CARDS: { [Id in SectionId]: ComponentType<SectionProps<Id>> } = {
  price: PriceCard,
  valuation: ValuationCard,
  institutions: InstitutionsCard,
  health: HealthCard,
  revenue: RevenueCard,
  priceMap: PriceMapCard,
  tenYear: TenYearCard,
  yearlyReturns: YearlyReturnsCard,
  technicals: TechnicalsCard,
  peers: PeersCard,
};

export function StockSection({ id, page }: { id: SectionId; page: StockPage }): ReactElement {
  const { t } = useTranslation('stock');
  // A cached page may hold paid sections from an earlier tier, so the current tier decides too.
  const hasPaidSections = useSession(({ tier }) => TIER_FEATURES[tier].hasPaidSections);
  const title = t(`titles.${id}`);
  const section = findSection(page, id);
  const isLocked = !section || (section.isAvailable && !hasPaidSections);

  if ((id === 'technicals' || id === 'peers') && isLocked)
    return <LockedCard id={id} title={title} />;
  if (!section?.isAvailable)
    return (
      <Notice icon="minus" title={title} text={t(`absence.${section?.reason ?? 'no_data'}`)} />
    );
  const SectionCard = SECTION_CARDS[id] as ComponentType<SectionProps<SectionId>>;
  return <SectionCard page={page} section={section} title={title} />;
}
