import type { search as english } from '../en/search';
import type { Translations } from '../languages';

export const search: Translations<typeof english> = {
  placeholder: '輸入股票代號或名稱',
  open: '搜尋股票',
  clearText: '清除文字',
  recent: '最近搜尋',
  clearRecent: '清除',
  largest: '市值最大的公司',
  coverage: '涵蓋上市、上櫃與興櫃共 {{total}} 檔',
  noMatch: '查無符合的股票',
  noMatchDetail: '試試輸入代號（例如 2330）或名稱的前幾個字。',
};
