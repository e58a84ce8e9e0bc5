import type { DeviceCalendar } from '@/features/calendar/deviceCalendar';
import type { Billing } from '@/features/plans/billing';
import type { Push } from '@/features/push/push';

export interface TokenStore {
  readToken(): Promise<string | null>;
  writeToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface SignInOption {
  label: string;
  /** Resolves to a session token. */
  requestToken(): Promise<string>;
}

/** Everything that an entry point hands to the app. */
export interface Services {
  apiBaseUrl: string;
  tokenStore: TokenStore;
  calendar: DeviceCalendar;
  billing?: Billing;
  push?: Push;
  /** Shown on the sign-in screen below the passkey and Apple buttons. */
  extraSignInOptions?: SignInOption[];
}
