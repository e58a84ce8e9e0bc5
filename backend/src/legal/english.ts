import type { LegalDocuments } from './documents';

export const ENGLISH_DOCUMENTS: LegalDocuments = {
  disclaimer: {
    title: 'Disclaimer',
    sections: [
      [
        'No investment advice',
        'Sanwen organises and computes public data. Nothing in it is a recommendation, an offer or a forecast. Investing carries risk, and every decision and its outcome are your own.',
      ],
      [
        'What the verdicts mean',
        'Words such as “cheap”, “buying” and “strong” only name the result of a fixed formula applied to past figures. The same formula applies to every stock and knows nothing of your circumstances. Past figures do not predict future results.',
      ],
      [
        'Accuracy',
        'Figures are updated after each close, not in real time. They can be late, incomplete or wrong, and their publishers sometimes revise them. Where Sanwen and an official announcement differ, the announcement prevails.',
      ],
      [
        'Sources',
        'Data comes from the Taiwan Stock Exchange, the Taipei Exchange and the Market Observation Post System. Their open data is used under the Open Government Data License, version 1.0. None of them endorses Sanwen.',
      ],
    ],
  },
  terms: {
    title: 'Terms of use',
    sections: [
      [
        'The service',
        'Sanwen shows computed public market data for your personal use, as it is and when it is available. It gives no investment advice. Please do not copy its content in bulk, resell it or share your account.',
      ],
      [
        'Subscriptions',
        'Plus and Pro are monthly subscriptions, charged by the App Store or Google Play at the price shown before you buy. They renew until you cancel in the store, and a cancelled plan lasts to the end of the paid period. Refunds follow the store’s rules.',
      ],
      [
        'Ending your account',
        'You can delete your account in Settings at any time. Doing so does not cancel a subscription; cancel it in the store.',
      ],
    ],
  },
  privacy: {
    title: 'Privacy',
    sections: [
      [
        'What is stored',
        'Your passkey’s public key or your Apple sign-in identifier, your contact e-mail if you give one, your watchlist, your saved calculator scenarios, the stocks you opened recently, your subscription records and, if you turn notifications on, your phone’s push token and language.',
      ],
      [
        'Why',
        'Only to sign you in, count daily views, keep your lists, honour your plan and send the messages you asked for. Your network address is used briefly to limit repeated attempts. Sanwen has no advertising or tracking, and never sees your payment details, fingerprint or face.',
      ],
      [
        'Deleting it',
        'Deleting your account in Settings removes all of this from the service. Signing out removes your data from the phone.',
      ],
    ],
  },
};
