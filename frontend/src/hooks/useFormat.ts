import { type Formatter, FORMATTERS } from '@/utils/formatter';
import { useLanguage } from './useLanguage';

export function useFormat(): Formatter {
  return FORMATTERS[useLanguage()];
}
