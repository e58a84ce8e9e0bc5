import { EMAIL_CODE_LIFETIME_MINUTES } from '@sanwen/core';
import type { Mail } from '../../mail/mailer';

interface MailText {
  subject: string;
  paragraphs: string[];
}

/** Every mail holds both languages, since its reader may not be the user who caused it. */
function composeMail(to: string, chinese: MailText, english: MailText): Mail {
  return {
    to,
    subject: `${chinese.subject} | ${english.subject}`,
    text: [...chinese.paragraphs, '———', ...english.paragraphs, 'Sanwen 三問'].join('\n\n'),
  };
}

export function composeConfirmationMail(to: string, code: string): Mail {
  return composeMail(
    to,
    {
      subject: '三問聯絡信箱驗證碼',
      paragraphs: [
        `你的驗證碼：${code}`,
        `請在 ${EMAIL_CODE_LIFETIME_MINUTES} 分鐘內於三問 App 輸入，以確認這個聯絡信箱。如果這不是你本人的操作，請忽略這封信。`,
      ],
    },
    {
      subject: 'Confirm your Sanwen contact e-mail',
      paragraphs: [
        `Your code: ${code}`,
        `Enter it in Sanwen within ${EMAIL_CODE_LIFETIME_MINUTES} minutes to confirm this address. If you did not ask for it, ignore this mail.`,
      ],
    },
  );
}

export function composeRecoveryMail(to: string, code: string): Mail {
  return composeMail(
    to,
    {
      subject: '找回三問帳號的驗證碼',
      paragraphs: [
        `你的驗證碼：${code}`,
        `請在 ${EMAIL_CODE_LIFETIME_MINUTES} 分鐘內於登入頁面輸入，以建立新的通行密鑰。取得驗證碼的人就能登入你的帳號，請勿告訴任何人。如果這不是你本人的操作，請忽略這封信。`,
      ],
    },
    {
      subject: 'Recover your Sanwen account',
      paragraphs: [
        `Your code: ${code}`,
        `Enter it on the sign-in page within ${EMAIL_CODE_LIFETIME_MINUTES} minutes to create a new passkey. It opens your account, so never share it. If you did not ask for it, ignore this mail.`,
      ],
    },
  );
}

export function composeRecoveryNotice(to: string): Mail {
  return composeMail(
    to,
    {
      subject: '你的三問帳號已換用新的通行密鑰',
      paragraphs: [
        '你的帳號剛剛透過這個信箱找回，並建立了新的通行密鑰。舊的通行密鑰已失效，其他裝置也都已登出。',
        '如果這不是你本人的操作，請先變更信箱密碼，再到三問的登入畫面重新找回帳號。',
      ],
    },
    {
      subject: 'Your Sanwen account has a new passkey',
      paragraphs: [
        'Your account was just recovered through this address and has a new passkey. The old passkey no longer works, and all other devices were signed out.',
        'If this was not you, change your mailbox password, then recover the account again from the sign-in screen.',
      ],
    },
  );
}

export function composeEmailChangeNotice(to: string): Mail {
  return composeMail(
    to,
    {
      subject: '你的三問聯絡信箱已變更',
      paragraphs: [
        '這個信箱已不再是你三問帳號的聯絡信箱，之後無法再用它找回帳號。',
        '如果這不是你本人的操作，請立即登入三問，到「設定」改回聯絡信箱。',
      ],
    },
    {
      subject: 'Your Sanwen contact e-mail was changed',
      paragraphs: [
        'This address is no longer the contact e-mail of your Sanwen account, and can no longer recover it.',
        'If this was not you, sign in to Sanwen now and set your address again in Settings.',
      ],
    },
  );
}
