import { accounts } from './accounts';
import { calculator } from './calculator';
import { plans } from './plans';
import { watchlist } from './watchlist';

export const errors = {
  unknown: 'Something went wrong. Please try again.',
  offline: 'Sanwen can’t be reached. Check your connection.',
  invalid_reply: 'The reply couldn’t be read. Try again, or update the app.',
  invalid_request: 'That request wasn’t valid. Check what you entered.',
  unauthorized: 'Your session has ended. Please sign in again.',
  view_limit_reached: 'You’ve used today’s stock views.',
  upgrade_required: 'This needs a higher plan.',
  forbidden: 'This account isn’t allowed to do that.',
  not_found: 'There is nothing here.',
  stock_not_found: 'No matching stock',
  no_edition: 'The first market data is being prepared. It appears here as soon as it’s ready.',
  body_too_large: 'That is too much to send at once.',
  rate_limited: 'Too many attempts. Please wait a few minutes.',
  internal_error: 'Something went wrong on our side. Please try again.',
  service_unavailable: 'Sanwen is briefly unavailable. Please try again.',
  ...accounts.errors,
  ...calculator.errors,
  ...plans.errors,
  ...watchlist.errors,
};
