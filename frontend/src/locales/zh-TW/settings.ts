import type { settings as english } from '../en/settings';
import type { Translations } from '../languages';
import { methodology } from './methodology';

export const settings: Translations<typeof english> = {
  account: {
    title: '帳號',
    since: '{{date}} 加入',
    passkey: '通行密鑰',
    passkeyDetail: '以臉部辨識、指紋或螢幕鎖定登入',
    apple: '使用 Apple 登入',
    noEmail: '尚未設定，設定後可找回帳號',
    paidUntil: '本期至 {{date}}',
    comparePlans: '看看 Plus 與 Pro 多了什麼',
  },
  display: {
    title: '顯示',
    language: '語言',
    deviceLanguage: '跟隨系統',
    colors: '漲跌顏色',
    up: '上漲',
    down: '下跌',
    redUp: '紅漲綠跌',
    greenUp: '綠漲紅跌',
    reduceMotion: '減少動態效果',
    reduceMotionDetail: '關閉圖表上的流光',
    reducedBySystem: '已在手機的系統設定中開啟',
  },
  signOut: {
    action: '登出',
    title: '要登出嗎？',
    detail: '這支手機上的自選股與離線個股頁會清除。自選股仍保留在帳號中，再次登入就會回來。',
    pendingEdits: '最近的自選股變更還沒同步到帳號。請先連上網路再登出，否則這些變更會遺失。',
    done: '已登出',
  },
  deletion: {
    action: '刪除帳號',
    title: '要刪除帳號嗎？',
    detail: '你的自選股、試算紀錄、查看紀錄、聯絡信箱與登入資料都會刪除，而且無法復原。',
    subscriptionTitle: '刪除帳號不會取消訂閱',
    subscriptionDetail: '如果你有訂閱，App Store 或 Google Play 會持續扣款，請到商店取消。',
    reviewPlan: '查看我的訂閱',
    confirm: '永久刪除',
    done: '帳號已刪除',
  },
  methodology,
};
