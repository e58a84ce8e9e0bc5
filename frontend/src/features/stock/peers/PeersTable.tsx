import type { Peer, PeersSection } from '@sanwen/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { openStock } from '@/utils/navigation';
import { isPlottable } from './peersGeometry';
import { usePeerText } from './usePeerText';

const COLUMN_FLEX = { name: 8, pe: 4, roe: 5.5, marketCap: 6 };
const FIGURE_COLUMNS = ['pe', 'roe', 'marketCap'] as const;

interface FigureCellsProps {
  cells: Record<(typeof FIGURE_COLUMNS)[number], string>;
  variant?: 'control' | 'note' | 'caption';
}

function FigureCells({ cells, variant = 'control' }: FigureCellsProps): ReactElement[] {
  return FIGURE_COLUMNS.map((column) => (
    <Text
      key={column}
      variant={variant}
      muted={variant !== 'control'}
      tabular
      flex={COLUMN_FLEX[column]}
      numberOfLines={1}
      adjustsFontSizeToFit
      textAlign="right"
    >
      {cells[column]}
    </Text>
  ));
}

interface PeerRowProps {
  peer: Peer;
  isOwn: boolean;
  isSelected: boolean;
  onSelect(code: string | null): void;
}

function PeerRow({ peer, isOwn, isSelected, onSelect }: PeerRowProps): ReactElement {
  const { t } = useTranslation('stockCharts');
  const { getName, formatFigures } = usePeerText();
  const name = getName(peer);
  const cells = formatFigures(peer);
  return (
    <Column
      testID={`peer-${peer.code}`}
      marginHorizontal={-8}
      paddingHorizontal="$sm"
      borderRadius="$tile"
      backgroundColor={isOwn ? '$accentTint' : isSelected ? '$raised' : undefined}
    >
      <Touchable
        aria-label={`${peer.code} ${name}, ${t('peers.detail', cells)}`}
        aria-expanded={isOwn ? undefined : isSelected}
        onPress={() => onSelect(isSelected ? null : peer.code)}
        layout={{ flexDirection: 'row', alignItems: 'center' }}
      >
        <Column flex={COLUMN_FLEX.name}>
          <Text variant="control" numberOfLines={1} color={isOwn ? '$accent' : '$text'}>
            {name}
          </Text>
          <Text variant="caption" muted>
            {peer.code}
          </Text>
        </Column>
        <FigureCells cells={cells} />
      </Touchable>
      {isSelected && !isOwn && (
        <Column paddingBottom="$sm">
          <Button
            variant="secondary"
            label={t('peers.openCode', { code: peer.code })}
            onPress={() => openStock(peer.code)}
          />
        </Column>
      )}
    </Column>
  );
}

interface PeersTableProps {
  section: PeersSection;
  ownCode: string;
  selectedCode: string | null;
  onSelect(code: string | null): void;
}

export function PeersTable({
  section,
  ownCode,
  selectedCode,
  onSelect,
}: PeersTableProps): ReactElement {
  const { t } = useTranslation('stockCharts');
  const { formatFigures } = usePeerText();
  const unplottedPeers = section.companies.filter((peer) => !isPlottable(peer));
  const renderRow = (peer: Peer): ReactElement => (
    <PeerRow
      key={peer.code}
      peer={peer}
      isOwn={peer.code === ownCode}
      isSelected={peer.code === selectedCode}
      onSelect={onSelect}
    />
  );
  return (
    <Column>
      <Row paddingBottom="$xs" borderBottomWidth={1} borderColor="$gridline">
        <Column flex={COLUMN_FLEX.name} />
        <FigureCells
          variant="caption"
          cells={{ pe: t('peers.pe'), roe: t('peers.roe'), marketCap: t('peers.marketCap') }}
        />
      </Row>
      <Row accessible paddingVertical="$sm">
        <Text variant="note" muted flex={COLUMN_FLEX.name}>
          {t('peers.median')}
        </Text>
        <FigureCells variant="note" cells={formatFigures(section.medians)} />
      </Row>
      {section.companies.filter(isPlottable).map(renderRow)}
      {unplottedPeers.length > 0 && (
        <Column testID="unplotted-peers" marginTop="$xs" borderTopWidth={1} borderColor="$gridline">
          <Text variant="caption" muted paddingVertical="$sm">
            {t('peers.unplotted')}
          </Text>
          {unplottedPeers.map(renderRow)}
        </Column>
      )}
    </Column>
  );
}
