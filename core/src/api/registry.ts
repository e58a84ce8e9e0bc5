import { accountEndpoints } from '../accounts';
import { adminEndpoints } from '../admin';
import { calculatorEndpoints } from '../calculator';
import { calendarEndpoints } from '../calendar';
import { marketEndpoints } from '../market';
import { planEndpoints } from '../plans';
import { pushEndpoints } from '../push';
import { searchEndpoints } from '../search';
import { stockEndpoints } from '../stocks';
import { watchlistEndpoints } from '../watchlist';
import type { Endpoint } from './endpoint';

export const ENDPOINT_GROUPS: Record<string, Record<string, Endpoint>> = {
  search: searchEndpoints,
  stocks: stockEndpoints,
  market: marketEndpoints,
  calendar: calendarEndpoints,
  watchlist: watchlistEndpoints,
  calculator: calculatorEndpoints,
  accounts: accountEndpoints,
  plans: planEndpoints,
  push: pushEndpoints,
  admin: adminEndpoints,
};
