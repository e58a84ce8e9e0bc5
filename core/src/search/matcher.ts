import type { ListedStock } from './endpoints';

export const MAX_SEARCH_RESULTS = 20;

/** Zhuyin letters and tone marks, which an input method shows before it commits a character. */
const UNCOMMITTED_ZHUYIN_PATTERN = /[\u3105-\u312fˊˇˋ˙ˉ]/g;
/** Spaces and the punctuation that names carry or that people type by habit. */
const SEPARATOR_PATTERN = /[\s\u200b,.*'’-]/g;

/** Ignores width, letter case, separators and the two spellings of 台. */
export function normalizeSearchText(text: string): string {
  return text
    .replace(UNCOMMITTED_ZHUYIN_PATTERN, '')
    .normalize('NFKC')
    .toLowerCase()
    .replace(SEPARATOR_PATTERN, '')
    .replaceAll('臺', '台');
}

interface SearchEntry {
  stock: ListedStock;
  code: string;
  names: string[];
}

/** From the best kind of match to the worst. */
const MATCH_TESTS: ((entry: SearchEntry, query: string) => boolean)[] = [
  ({ code }, query) => code === query,
  ({ code, names }, query) =>
    code.startsWith(query) || names.some((name) => name.startsWith(query)),
  ({ names }, query) => names.some((name) => name.includes(query)),
];

export type StockMatcher = (searchText: string) => ListedStock[];

/** Matches of the same kind keep the order of `stocks`, which is largest first. */
export function createStockMatcher(stocks: readonly ListedStock[]): StockMatcher {
  const entries = stocks.map((stock) => ({
    stock,
    code: stock.code.toLowerCase(),
    names: [stock.name, stock.nameEn ?? ''].map(normalizeSearchText),
  }));

  return (searchText) => {
    const query = normalizeSearchText(searchText);
    if (query === '') return [];
    const matches = new Set<ListedStock>();
    for (const isMatch of MATCH_TESTS) {
      for (const entry of entries) {
        if (isMatch(entry, query)) matches.add(entry.stock);
        if (matches.size === MAX_SEARCH_RESULTS) return [...matches];
      }
    }
    return [...matches];
  };
}
