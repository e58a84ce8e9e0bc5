import { MAX_PEER_COUNT } from '@sanwen/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import { useIndustryName } from '@/hooks/useIndustryName';
import { Headline } from '../Headline';
import type { SectionProps } from '../sectionTypes';
import { CalculationDetails } from '../CalculationDetails';
import { PeerDetail } from './PeerDetail';
import { PeersChart } from './PeersChart';
import { hasOutliers, isPlottable, MAXIMUM_AREA_RATIO } from './peersGeometry';
import { PeersTable } from './PeersTable';
import { usePeerText } from './usePeerText';

export function PeersCard({ page, section, title }: SectionProps<'peers'>): ReactElement {
  const { t } = useTranslation('stockCharts');
  const { formatDate } = useFormat();
  const { getName, formatFigures } = usePeerText();
  const getIndustryName = useIndustryName();
  const [selectedCode, setSelectedCode] = useState<string | null>(null);

  const { companies } = section;
  const own = companies.find(({ code }) => code === page.code) ?? {
    ...page,
    pe: null,
    roePct: null,
  };
  const selectedPeer = companies.find(({ code }) => code === selectedCode);
  const medians = formatFigures(section.medians);
  const figures = {
    ...formatFigures(own),
    name: getName(own),
    medianPe: medians.pe,
    medianRoe: medians.roe,
    industry: getIndustryName(page.industry ?? ''),
    shownCount: companies.length,
    companyCount: section.industryCompanyCount,
  };
  const selection = { section, ownCode: page.code, selectedCode, onSelect: setSelectedCode };

  return (
    <Card title={title} subtitle={t('peers.subtitle', figures)} tone="purple">
      <Row flexWrap="wrap" columnGap="$xl" rowGap="$sm">
        <Headline
          isCompact
          figure={`${t('peers.pe')} ${figures.pe}`}
          caption={`${t('peers.median')} ${medians.pe}`}
        />
        <Headline
          isCompact
          figure={`${t('peers.roe')} ${figures.roe}`}
          caption={`${t('peers.median')} ${medians.roe}`}
        />
      </Row>
      {!isPlottable(own) && (
        <Notice text={t(own.pe === null ? 'peers.noOwnPe' : 'peers.noOwnRoe', figures)} />
      )}
      {companies.some(isPlottable) && (
        <>
          <PeersChart {...selection} summary={t('peers.summary', figures)} />
          {hasOutliers(section) && (
            <Text variant="caption" muted>
              {t('peers.outliers')}
            </Text>
          )}
          <PeerDetail peer={selectedPeer} isOwn={selectedCode === page.code} />
        </>
      )}
      <PeersTable {...selection} />
      <CalculationDetails
        inputs={t('peers.inputs')}
        rule={t('peers.rule', {
          ...figures,
          maxPeerCount: MAX_PEER_COUNT,
          areaRatio: MAXIMUM_AREA_RATIO,
        })}
        period={t('peers.period', { date: formatDate(page.asOf) })}
        source={t('peers.source')}
      />
    </Card>
  );
}
