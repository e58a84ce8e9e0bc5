import { MAX_SEARCH_LENGTH } from '@sanwen/core';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Stack';
import { TextField } from '@/components/TextField';
import { COLORS, SPACE } from '@/constants/tokens';
import type { StockSearch } from './useStockSearch';

/** The input is uncontrolled: writing its value back would interrupt a Chinese input method. */
export function SearchField({ search }: { search: StockSearch }): ReactElement {
  const { t } = useTranslation('search');
  const input = useRef<TextInput>(null);

  function clearText(): void {
    input.current?.clear();
    input.current?.focus();
    search.setText('');
  }

  return (
    <TextField
      ref={input}
      label={t('open')}
      isLabelHidden
      placeholder={t('placeholder')}
      autoFocus
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_SEARCH_LENGTH}
      onChangeText={search.setText}
      onSubmitEditing={() => search.matches[0] && search.selectStock(search.matches[0])}
      prefix={<Icon name="search" size={18} />}
      suffix={
        search.text !== '' && (
          <Column marginRight={-SPACE.md}>
            <IconButton
              icon="close"
              label={t('clearText')}
              color={COLORS.muted}
              isOutlined={false}
              onPress={clearText}
            />
          </Column>
        )
      }
    />
  );
}
