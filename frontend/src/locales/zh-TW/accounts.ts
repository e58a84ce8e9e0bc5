import type { accounts as english } from '../en/accounts';
import type { Translations } from '../languages';

export const accounts: Translations<typeof english> = {
  signIn: {
    offer: '每天免費看 {{limit}} 檔個股，還能建立自選股。',
    passkey: '使用通行密鑰繼續',
    apple: '使用 Apple 繼續',
    recover: '通行密鑰遺失了？',
    consent: '繼續即表示你同意',
    offline: '請連上網路後再登入。',
    emailReminder: '設定聯絡信箱，通行密鑰遺失也能找回帳號。',
    addEmail: '設定',
  },
  signedOut: { title: '尚未登入', detail: '登入後可查看個股、建立自選股並接收通知。' },
  email: {
    title: '聯絡信箱',
    confirmed: '已確認，可用來找回帳號。',
    add: {
      title: '替帳號留一把備用鑰匙',
      detail: '手機或通行密鑰遺失時，可以用確認過的信箱找回帳號。',
    },
    change: { title: '變更信箱', detail: '變更後，我們會通知原本的信箱。' },
    label: '電子信箱',
    hint: '寄送前，可能會請你再驗證一次身分。',
    invalid: '請輸入完整的信箱，例如 name@example.com。',
    unchanged: '這已經是你的聯絡信箱。',
    sendCode: '寄送驗證碼',
    remove: {
      action: '移除聯絡信箱',
      title: '要移除這個信箱嗎？',
      detail: '移除後，一旦通行密鑰遺失，就無法找回帳號。',
      confirm: '移除信箱',
      done: '已移除聯絡信箱',
    },
  },
  code: {
    title: '請查看信箱',
    detail: '驗證碼已寄到 {{email}}',
    label: '{{length}} 位數驗證碼',
    hint: '{{minutes}} 分鐘內有效。沒收到的話，請看看垃圾郵件。',
    invalid: '請輸入完整的 {{length}} 位數字。',
    confirm: '確認',
    confirmed: '聯絡信箱已確認',
    resend: '重新寄送',
    resent: '已寄出新的驗證碼',
    editAddress: '修改信箱',
  },
  errors: {
    invalid_grant: '登入未完成，請再試一次。',
    account_mismatch: '這是另一個帳號，請使用目前登入的帳號。',
    fresh_sign_in_required: '為了帳號安全，請先登出再重新登入。',
    email_code_incorrect: '驗證碼不正確，請再確認一次。',
    email_code_expired: '驗證碼已失效，請重新寄送。',
    email_rejected: '這個信箱無法收信，請檢查是否打錯。',
    email_not_sent: '目前無法寄信，請稍後再試。',
    email_in_use:
      '另一個三問帳號正在使用這個信箱。若要進入該帳號，請登出後選擇「通行密鑰遺失了？」。',
  },
};
