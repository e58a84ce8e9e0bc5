import type { plans as english } from '../en/plans';
import type { Translations } from '../languages';

export const plans: Translations<typeof english> = {
  invitation: {
    title: '多問幾檔，看得更完整',
    detail: '每天查看更多股票，解鎖完整內容，隨時可取消。',
  },
  currentPlan: '你正在使用 {{plan}}',
  renewal: {
    renews: '將於 {{date}} 自動續訂。',
    changes: '將於 {{date}} 改為 {{plan}}。',
    ends: '已關閉自動續訂，{{date}} 到期。',
    activeUntil: '有效期限至 {{date}}。',
    paymentFailed: '上次扣款失敗。請在 {{date}} 前到商店更新付款方式，以免方案中斷。',
  },
  perMonth: '每月',
  taglines: {
    plus: '每天查看 {{limit}} 檔\n個股頁全部解鎖',
    pro: '不限檔數，全部解鎖\n再加四份 Pro 排行',
  },
  offerActions: { subscribe: '訂閱 {{plan}}', upgrade: '升級 {{plan}}', downgrade: '改用此方案' },
  offerNotes: {
    current: '目前方案',
    included: '已包含',
    scheduled: '下期生效',
    otherStore: '請至原商店變更',
  },
  signInToSubscribe: '登入後訂閱',
  restore: '恢復購買',
  manage: '管理訂閱',
  stores: { app_store: 'App Store', google_play: 'Google Play' },
  otherStore: '你是透過 {{store}} 訂閱，請到該商店變更或取消方案。',
  pricesFailed: '無法取得商店價格，請檢查網路連線。',
  unavailable: {
    title: '此版本無法購買',
    detail: '此版本未連接應用程式商店。帳號已有的方案仍可照常使用。',
  },
  outcomes: {
    purchased: '{{plan}} 已啟用，謝謝你的支持！',
    scheduled: '目前方案到期後將改為 {{plan}}。',
    cancelled: '已取消購買，沒有扣款。',
    pending: '這筆購買正在等待核准。',
    failed: '購買失敗。請到商店確認付款方式後再試一次。',
    unconfirmed: '購買尚未確認，將自動重試。',
    restored: '已恢復你的訂閱。',
    nothingToRestore: '這個商店帳號沒有可恢復的訂閱。',
    storeUnreachable: '無法連上商店，請再試一次。',
  },
  progress: {
    pending: { title: '等待商店確認', detail: '商店核准付款後，方案就會生效。' },
    undelivered: { title: '收據已保存', detail: '稍後會自動重新送出，不需要再次購買。' },
  },
  comparison: {
    title: '方案比較',
    included: '{{plan}} 包含',
    excluded: '{{plan}} 不包含',
    unlimited: '{{plan}} 不限',
  },
  features: {
    dailyViews: { title: '每日可查看檔數', detail: '當天重看不扣次數' },
    verdicts: { title: '三問解答', detail: '含股價、股利與營收圖表' },
    tools: { title: '大盤與工具', detail: '資金流向、自選股、存股試算、行事曆' },
    paidSections: { title: '技術指標與同業比較', detail: 'RSI、KD、MACD 與同業圖' },
    proLists: { title: '四份 Pro 排行', detail: '本益比百分位高低、財務健檢、外資買超' },
  },
  renewalTerms:
    'Plus 與 Pro 為月費訂閱，由你的 App Store 或 Google Play 帳號扣款。除非在當期結束至少 24 小時前於商店取消，否則將自動續訂。升級立即生效，改用 Plus 則於下次續訂時生效。刪除 App 或帳號不會取消訂閱。',
  errors: {
    invalid_receipt: '商店無法辨識這筆購買，請試試「恢復購買」。',
    sandbox_not_allowed: '這個帳號無法使用測試購買。',
    purchase_in_use: '這筆訂閱屬於另一個三問帳號，請改用該帳號登入。',
    subscription_inactive: '這筆訂閱已失效。',
  },
};
