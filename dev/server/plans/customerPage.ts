import { type Customer, ORDER_OUTCOMES } from './customer';
import { STORE_EVENTS } from './purchaseLifecycle';
import type { StandInPurchase } from './storeStandIn';

function renderButtons(name: string, values: readonly string[]): string {
  const buttons = values.map(
    (value) => `<button name="${name}" value="${value}">${value}</button>`,
  );
  return `<form method="post">${buttons.join(' ')}</form>`;
}

function renderPurchase({
  productId,
  status,
  expiresAt,
  renewalProductId,
}: StandInPurchase): string {
  return `<p>${productId}: ${status}<br>Expires: ${expiresAt.toISOString()}<br>
    Renews as: ${renewalProductId ?? 'nothing'}</p>${renderButtons('event', STORE_EVENTS)}`;
}

/** The page behind "Manage subscription". It interpolates no value from a request. */
export function renderCustomerPage({ orderOutcome, latestPurchase }: Customer): string {
  return `<!doctype html><html lang="en"><title>Local test store</title>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <style>
      body { margin: 16px; font-family: system-ui; color-scheme: dark; background: #0f172a; color: #f8fafc }
      button { min-height: 44px; margin-bottom: 8px; padding: 0 16px; font: inherit }
    </style>
    <h1>Local test store</h1>
    <h2>Subscription</h2>
    ${latestPurchase ? renderPurchase(latestPurchase) : '<p>None yet.</p>'}
    <h2>Outcome of new purchases: ${orderOutcome}</h2>
    ${renderButtons('orderOutcome', ORDER_OUTCOMES)}
    <p>Close this page to return to the app.</p>`;
}
