import { startApp } from '@/startApp';
import { apiBaseUrl } from './app/apiBaseUrl';
import { billingStandIn } from './app/billingStandIn';
import { prepareBrowserPage } from './app/browserPage';
import { browserTokenStore } from './app/browserTokenStore';
import { calendarStandIn } from './app/calendarStandIn';
import { pushStandIn } from './app/pushStandIn';
import { testSignInOptions } from './app/testSignInOptions';

prepareBrowserPage();
startApp({
  apiBaseUrl,
  tokenStore: browserTokenStore,
  calendar: calendarStandIn,
  billing: billingStandIn,
  push: pushStandIn,
  extraSignInOptions: testSignInOptions,
});
