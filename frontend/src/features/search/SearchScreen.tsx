import type { ListedStock } from '@sanwen/core';
import type { ReactElement } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { ScreenFrame } from '@/components/screen/ScreenFrame';
import { BackButton } from '@/components/screen/StackScreen';
import { useScrollProps } from '@/components/screen/useScrollProps';
import { Column } from '@/components/Stack';
import { StaleBanner } from '@/components/StaleBanner';
import { openStock } from '@/utils/navigation';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';
import { useStockSearch } from './useStockSearch';

function openResult(stock: ListedStock): void {
  Keyboard.dismiss();
  openStock(stock.code);
}

export function SearchScreen(): ReactElement {
  const search = useStockSearch(openResult);
  const scrollProps = useScrollProps();
  const { data, isStale } = search.stockList;
  const topBar = (
    <>
      <BackButton />
      <Column flex={1}>
        <SearchField search={search} />
      </Column>
    </>
  );
  return (
    <ScreenFrame topBar={topBar}>
      <ScrollView {...scrollProps} onScrollBeginDrag={Keyboard.dismiss}>
        {data && isStale && <StaleBanner asOf={data.asOf} />}
        <SearchResults search={search} />
      </ScrollView>
    </ScreenFrame>
  );
}
