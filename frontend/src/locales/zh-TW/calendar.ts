import type { calendar as english } from '../en/calendar';
import type { Translations } from '../languages';

export const calendar: Translations<typeof english> = {
  title: '行事曆',
  previousMonth: '上個月',
  nextMonth: '下個月',
  today: '今天',
  closed: '休市',
  filterLabel: '事件類型',
  filters: {
    all: '全部',
    conference: '法說會',
    ex_dividend: '除息',
    futures_settlement: '結算日',
    holiday: '休市',
  },
  watchlistOnly: '只看自選股',
  signInForWatchlist: '登入後即可只看自選股的事件。',
  counts: {
    holiday: '休市',
    futures_settlement: '台指期結算',
    conference_other: '法說會 {{count}} 場',
    ex_dividend: '除息 {{count}} 檔',
  },
  sections: {
    market: '市場',
    conferences: '法說會 · 台北時間',
    continuing: '跨日法說會',
    exDividend: '除息 · 每股現金股利',
  },
  empty: { title: '這天沒有事件', filteredTitle: '這天沒有符合條件的事件', next: '前往 {{date}}' },
  cashAmount: '{{amount}} 元',
  event: {
    conference: '{{code}} {{name}} 法說會',
    ex_dividend: '{{code}} {{name}} 除息',
    taipeiTime: '台北時間 {{time}}',
    runsUntil: '舉行至 {{date}}。',
    cashDividend: '每股現金股利 {{amount}} 元，當日起買進的股票不參與本次配息。',
    settlement: '月契約於每月第三個星期三結算，遇休市順延至下一個交易日。',
    postponed: '原定 {{date}} 結算，因休市順延。',
    holiday: '上市、上櫃市場當日不交易。',
    add: '加入行事曆',
    openStock: '查看 {{code}}',
  },
  results: {
    added: '已加入行事曆',
    permission_denied: '未取得行事曆權限，無法加入事件。',
    no_writable_calendar: '這支手機沒有可寫入的行事曆，請先在行事曆 App 新增。',
    failed: '無法加入事件，請再試一次。',
  },
  openSettings: '設定',
};
