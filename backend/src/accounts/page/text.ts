import {
  type AuthorizationRequest,
  EMAIL_CODE_LENGTH,
  EMAIL_CODE_LIFETIME_MINUTES,
} from '@sanwen/core';

export type PageLanguage = AuthorizationRequest['ui_locales'];
export type Translation = [chinese: string, english: string];

export const PAGE_TEXT = {
  signInTitle: ['用通行密鑰登入', 'Sign in with a passkey'],
  signInBody: [
    '不必記密碼。用臉部辨識、指紋或螢幕鎖定就能登入，生物辨識資料不會離開你的手機。',
    'No password to remember. Use your face, fingerprint or screen lock, which never leave your phone.',
  ],
  usePasskey: ['使用我的通行密鑰', 'Use my passkey'],
  newUser: ['第一次使用三問？', 'New to Sanwen?'],
  createAccount: ['建立免費帳號', 'Create a free account'],
  lostPasskey: ['通行密鑰遺失了？', 'Lost your passkey?'],
  backToSignIn: ['返回登入', 'Back to sign-in'],

  reauthenticateTitle: ['請確認是你本人', 'Confirm it’s you'],
  reauthenticateBody: [
    '聯絡信箱可以用來找回帳號，所以變更前需要再驗證一次。',
    'Your contact e-mail can recover your account, so we check again before it changes.',
  ],

  unknownPasskeyTitle: ['這組通行密鑰已經沒有帳號', 'This passkey has no account'],
  unknownPasskeyBody: [
    '它的帳號已經刪除，或已換用新的通行密鑰。你可以直接建立新帳號，重新開始。',
    'Its account was deleted, or has a newer passkey. You can start again with a new account.',
  ],
  createNewAccount: ['建立新帳號', 'Create a new account'],

  recoverTitle: ['找回帳號', 'Recover your account'],
  recoverBody: [
    '輸入你在「設定」中確認過的聯絡信箱，我們會寄驗證碼給你。',
    'Enter the contact e-mail that you confirmed in Settings, and we’ll send you a code.',
  ],
  emailLabel: ['聯絡信箱', 'Contact e-mail'],
  sendCode: ['寄送驗證碼', 'Send code'],

  codeTitle: ['請查看信箱', 'Check your mail'],
  codeBody: [
    `如果這個信箱有三問帳號，驗證碼已經寄出，${EMAIL_CODE_LIFETIME_MINUTES} 分鐘內有效。`,
    `If this address has an account, a code is on its way. It works for ${EMAIL_CODE_LIFETIME_MINUTES} minutes.`,
  ],
  codeLabel: [`${EMAIL_CODE_LENGTH} 位數驗證碼`, `${EMAIL_CODE_LENGTH}-digit code`],
  verifyCode: ['繼續', 'Continue'],
  requestAnotherCode: ['沒收到？重新寄送', 'No mail? Send another code'],

  newPasskeyTitle: ['最後一步', 'One last step'],
  newPasskeyBody: [
    '為你的帳號建立新的通行密鑰。舊的通行密鑰會失效，其他裝置也會登出。',
    'Create a new passkey for your account. The old one stops working, and other devices are signed out.',
  ],
  createPasskey: ['建立新的通行密鑰', 'Create a new passkey'],

  redirectTitle: ['正在返回三問', 'Returning to Sanwen'],
  redirectBody: ['如果 App 沒有自動開啟，請點下方按鈕。', 'If the app doesn’t open, tap below.'],
  returnToApp: ['返回 App', 'Return to app'],

  errorTitle: ['目前無法登入', 'We can’t sign you in'],
  errorDetails: ['技術細節', 'Technical details'],
} satisfies Record<string, Translation>;

/** Keyed by the API's error code, or by a code of public/signIn.js. */
export const PAGE_ERRORS = {
  sign_in_expired: [
    '這個登入頁面已過期。請關閉頁面，回到 App 重新登入。',
    'This page has expired. Close it and sign in again from the app.',
  ],
  rate_limited: ['嘗試次數過多，請稍後再試。', 'Too many tries. Please wait and try again later.'],
  passkey_invalid: [
    '無法驗證通行密鑰，請再試一次。',
    'We couldn’t verify that passkey. Try again.',
  ],
  passkey_unknown: [
    '這組通行密鑰不屬於你的帳號，請選擇另一組。',
    'That passkey isn’t your account’s. Choose another one.',
  ],
  passkey_cancelled: [
    '操作已取消，或這部裝置上沒有通行密鑰。',
    'That was cancelled, or this device has no passkey for Sanwen.',
  ],
  passkey_unsupported: [
    '這個瀏覽器無法使用通行密鑰。請更新系統與瀏覽器，並開啟螢幕鎖定。',
    'Passkeys don’t work in this browser. Update it, and turn on your screen lock.',
  ],
  email_invalid: [
    '請輸入完整的信箱，例如 name@example.com。',
    'Enter a full address, such as name@example.com.',
  ],
  email_code_incorrect: [
    '驗證碼不正確，請再確認一次。',
    'That code isn’t right. Check it and try again.',
  ],
  email_code_expired: [
    '驗證碼已失效，請重新寄送。',
    'That code no longer works. Send another one.',
  ],
  offline: ['無法連線，請檢查網路後再試一次。', 'No connection. Check your network and try again.'],
  invalid_link: [
    '登入連結不正確。請關閉頁面，回到 App 重新登入。',
    'This link isn’t valid. Close the page and sign in again from the app.',
  ],
  unexpected: ['發生問題，請稍後再試。', 'Something went wrong. Please try again shortly.'],
} satisfies Record<string, Translation>;
