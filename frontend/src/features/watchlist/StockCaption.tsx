import type { ReactElement } from 'react';
import { Text } from '@/components/Text';
import { useLanguage } from '@/hooks/useLanguage';

interface StockCaptionProps {
  code: string;
  nameEn?: string | null;
}

/** The code, followed in English by the company's English name. */
export function StockCaption({ code, nameEn }: StockCaptionProps): ReactElement {
  const language = useLanguage();
  return (
    <Text variant="small" fontWeight="700" muted numberOfLines={1} flexShrink={1}>
      {language === 'en' && nameEn ? `${code} ${nameEn}` : code}
    </Text>
  );
}
