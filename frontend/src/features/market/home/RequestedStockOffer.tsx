import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { Column, Row } from '@/components/Stack';
import { COLORS } from '@/constants/tokens';
import { useSession } from '@/hooks/useSession';
import { useShortStockName } from '@/hooks/useShortStockName';
import { useStockLookup } from '@/hooks/useStockLookup';
import { openStock } from '@/utils/navigation';

/** Offers the stock instead of opening it, because opening it spends one of the day's views. */
export function RequestedStockOffer({ code }: { code: string }): ReactElement {
  const { t } = useTranslation(['market', 'common']);
  const getStockName = useShortStockName();
  const setRequestedStockCode = useSession((state) => state.setRequestedStockCode);
  const findStock = useStockLookup();
  const stock = findStock(code);
  return (
    <Row
      testID="requested-stock"
      paddingLeft="$md"
      paddingVertical="$xs"
      borderRadius="$panel"
      borderWidth={1}
      borderColor="$accent"
      backgroundColor="$card"
    >
      <Column flex={1}>
        <ListRow
          icon="arrowRight"
          title={t('home.requestedStock', {
            stock: stock ? `${code} ${getStockName(stock)}` : code,
          })}
          detail={t('home.requestedStockDetail')}
          accessory={false}
          onPress={() => {
            setRequestedStockCode(null);
            openStock(code);
          }}
        />
      </Column>
      <IconButton
        icon="close"
        label={t('common:actions.close')}
        color={COLORS.muted}
        isOutlined={false}
        onPress={() => setRequestedStockCode(null)}
      />
    </Row>
  );
}
