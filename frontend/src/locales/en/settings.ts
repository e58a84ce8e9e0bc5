import { methodology } from './methodology';

export const settings = {
  account: {
    title: 'Account',
    since: 'Member since {{date}}',
    passkey: 'Passkey',
    passkeyDetail: 'Face, fingerprint or screen lock',
    apple: 'Sign in with Apple',
    noEmail: 'Add one to recover your account',
    paidUntil: 'Paid until {{date}}',
    comparePlans: 'See what Plus and Pro add',
  },
  display: {
    title: 'Display',
    language: 'Language',
    deviceLanguage: 'Automatic',
    colors: 'Price colours',
    up: 'Up',
    down: 'Down',
    redUp: 'Red is up',
    greenUp: 'Green is up',
    reduceMotion: 'Reduce motion',
    reduceMotionDetail: 'Stops the light on charts',
    reducedBySystem: 'Turned on in your phone’s settings',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    detail:
      'Your watchlist and saved stock pages are removed from this phone. Your account keeps the watchlist for when you sign in again.',
    pendingEdits:
      'Your latest watchlist changes aren’t in your account yet. Go online before you sign out, or they’ll be lost.',
    done: 'Signed out',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete your account?',
    detail:
      'This erases your watchlist, saved scenarios, viewing history, contact e-mail and sign-in details. It can’t be undone.',
    subscriptionTitle: 'This doesn’t cancel a subscription',
    subscriptionDetail:
      'If you have one, the App Store or Google Play keeps charging until you cancel it there.',
    reviewPlan: 'Review my subscription',
    confirm: 'Delete permanently',
    done: 'Your account was deleted',
  },
  methodology,
};
