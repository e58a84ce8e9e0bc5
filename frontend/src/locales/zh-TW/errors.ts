import type { errors as english } from '../en/errors';
import type { Translations } from '../languages';
import { accounts } from './accounts';
import { calculator } from './calculator';
import { plans } from './plans';
import { watchlist } from './watchlist';

export const errors: Translations<typeof english> = {
  unknown: '發生問題，請再試一次。',
  offline: '目前無法連線，請檢查網路。',
  invalid_reply: '無法讀取回應，請再試一次或更新 App。',
  invalid_request: '輸入的內容有誤，請檢查後再試。',
  unauthorized: '登入已失效，請重新登入。',
  view_limit_reached: '今日的查看檔數已用完。',
  upgrade_required: '這項功能需要升級方案。',
  forbidden: '這個帳號無法執行此操作。',
  not_found: '找不到這筆資料。',
  stock_not_found: '查無符合的股票',
  no_edition: '第一批盤後資料準備中，完成後就會顯示在這裡。',
  body_too_large: '內容太多，無法一次送出。',
  rate_limited: '嘗試次數過多，請稍候幾分鐘。',
  internal_error: '伺服器發生問題，請再試一次。',
  service_unavailable: '服務暫時無法使用，請稍後再試。',
  ...accounts.errors,
  ...calculator.errors,
  ...plans.errors,
  ...watchlist.errors,
};
