export const plans = {
  invitation: {
    title: 'Ask about more stocks',
    detail: 'More pages a day, and more on every page. Cancel at any time.',
  },
  currentPlan: 'You’re on {{plan}}',
  renewal: {
    renews: 'Renews on {{date}}.',
    changes: 'Changes to {{plan}} on {{date}}.',
    ends: 'Ends on {{date}}. Renewal is off.',
    activeUntil: 'Active until {{date}}.',
    paymentFailed:
      'Your last payment failed. Update your payment method in the store by {{date}} to keep your plan.',
  },
  perMonth: 'per month',
  taglines: {
    plus: '{{limit}} stocks a day, every section unlocked',
    pro: 'Plus with no limit, and four Pro lists',
  },
  offerActions: { subscribe: 'Get {{plan}}', upgrade: 'Get {{plan}}', downgrade: 'Switch plan' },
  offerNotes: {
    current: 'Current plan',
    included: 'Included',
    scheduled: 'From renewal',
    otherStore: 'In your store',
  },
  signInToSubscribe: 'Sign in to subscribe',
  restore: 'Restore purchases',
  manage: 'Manage subscription',
  stores: { app_store: 'the App Store', google_play: 'Google Play' },
  otherStore: 'You subscribed through {{store}}. Change or cancel your plan there.',
  pricesFailed: 'The store’s prices didn’t load. Check your connection.',
  unavailable: {
    title: 'This build can’t make purchases',
    detail:
      'It isn’t connected to an app store. A plan that your account already has still works here.',
  },
  outcomes: {
    purchased: '{{plan}} is now active. Thank you!',
    scheduled: '{{plan}} starts when your current plan ends.',
    cancelled: 'Purchase cancelled. You weren’t charged.',
    pending: 'Your purchase is pending.',
    failed: 'The purchase failed. Check your payment method in the store and try again.',
    unconfirmed: 'Your purchase isn’t confirmed yet. We’ll keep trying.',
    restored: 'Your subscription is restored.',
    nothingToRestore: 'This store account has no subscription to restore.',
    storeUnreachable: 'The store can’t be reached. Please try again.',
  },
  progress: {
    pending: {
      title: 'Waiting for the store',
      detail: 'Your plan starts as soon as the store approves the payment.',
    },
    undelivered: {
      title: 'Your receipt is saved',
      detail: 'It will be sent again automatically. There’s no need to buy again.',
    },
  },
  comparison: {
    title: 'Compare plans',
    included: '{{plan}} included',
    excluded: '{{plan}} not included',
    unlimited: '{{plan}} unlimited',
  },
  features: {
    dailyViews: { title: 'Stocks a day', detail: 'Reopening one is free' },
    verdicts: { title: 'The three answers', detail: 'With price, dividend and revenue charts' },
    tools: { title: 'Market and tools', detail: 'Money flow, watchlist, calculator, calendar' },
    paidSections: {
      title: 'Technicals and Peers',
      detail: 'RSI, KD, MACD and the industry comparison',
    },
    proLists: { title: 'Four Pro lists', detail: 'High and low P/E, health, foreign buying' },
  },
  renewalTerms:
    'Plus and Pro are monthly subscriptions, charged to your App Store or Google Play account. They renew automatically unless you cancel in the store at least 24 hours before the period ends. Upgrades start at once; a switch to Plus starts at the next renewal. Deleting the app or your account doesn’t cancel a subscription.',
  errors: {
    invalid_receipt: 'The store didn’t recognise this purchase. Try Restore purchases.',
    sandbox_not_allowed: 'Test purchases can’t be used with this account.',
    purchase_in_use:
      'This subscription belongs to another Sanwen account. Sign in to that account to use it.',
    subscription_inactive: 'This subscription is no longer active.',
  },
};
