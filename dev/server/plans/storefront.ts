import { parseInput } from '@sanwen/backend/http/endpointRouter';
import type { BaseServices } from '@sanwen/backend/services';
import { paidTierSchema, PLAN_PRODUCT_IDS, type StoreName } from '@sanwen/core';
import express, { Router } from 'express';
import { z } from 'zod';
import { type Customer, findActivePurchase, ORDER_OUTCOMES } from './customer';
import { renderCustomerPage } from './customerPage';
import { applyStoreEvent, createPurchase, STORE_EVENTS } from './purchaseLifecycle';
import type { StandInPurchase, StoreStandIn } from './storeStandIn';

const PRODUCTS = [
  { tier: 'plus', displayPrice: 'NT$120' },
  { tier: 'pro', displayPrice: 'NT$290' },
];

const orderSchema = z.object({ tier: paidTierSchema, accountToken: z.uuid() });

const customerFormSchema = z.object({
  event: z.enum(STORE_EVENTS).optional(),
  orderOutcome: z.enum(ORDER_OUTCOMES).optional(),
});

/** The customer's side of a stand-in store: buying, restoring and managing a subscription. */
export function createStorefrontRouter(
  storeName: StoreName,
  store: StoreStandIn,
  { clock, http }: BaseServices,
): Router {
  const router = Router();
  const customers = new Map<string, Customer>();

  function getCustomer(customerId: string): Customer {
    const customer = customers.get(customerId) ?? { orderOutcome: 'purchased' };
    customers.set(customerId, customer);
    return customer;
  }

  function fulfilOrder(
    customer: Customer,
    { tier, accountToken }: z.infer<typeof orderSchema>,
  ): StandInPurchase {
    const status = customer.orderOutcome === 'pending' ? 'pending' : 'active';
    const activePurchase = findActivePurchase(customer);
    if (activePurchase?.accountToken !== accountToken) {
      return createPurchase(store, tier, clock.now(), { accountToken, status });
    }
    const isUpgrade = tier === 'pro' && activePurchase.productId === PLAN_PRODUCT_IDS.plus;
    if (!isUpgrade) {
      activePurchase.renewalProductId = PLAN_PRODUCT_IDS[tier];
      return activePurchase;
    }
    // An upgrade keeps the App Store's originalTransactionId, but gets a new Google Play token.
    const { purchaseId } = activePurchase;
    const link = storeName === 'app_store' ? { purchaseId } : { replacedPurchaseId: purchaseId };
    return createPurchase(store, tier, clock.now(), { accountToken, status, ...link });
  }

  async function notifyApi(purchase: StandInPurchase): Promise<void> {
    const { path, headers, body } = await store.createNotification(purchase);
    const response = await fetch(http.publicUrl + path, {
      method: 'POST',
      headers: { ...headers, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`POST ${path} answered ${response.status}`);
  }

  router.get('/products', (_request, response) => {
    response.json(PRODUCTS);
  });

  router.post('/customers/:customerId/orders', async (request, response) => {
    const order = parseInput(orderSchema, request.body, 'body');
    const customer = getCustomer(request.params.customerId);
    const status = customer.orderOutcome;
    if (status === 'failed') {
      response.sendStatus(402);
    } else if (status === 'cancelled') {
      response.json({ status });
    } else {
      customer.latestPurchase = fulfilOrder(customer, order);
      const receipt =
        status === 'purchased' ? await store.createReceipt(customer.latestPurchase) : undefined;
      response.json({ status, receipt });
    }
  });

  router.get('/customers/:customerId/receipts', async (request, response) => {
    const purchase = findActivePurchase(getCustomer(request.params.customerId));
    response.json(purchase ? [await store.createReceipt(purchase)] : []);
  });

  router.get('/customers/:customerId', (request, response) => {
    response.send(renderCustomerPage(getCustomer(request.params.customerId)));
  });

  router.post('/customers/:customerId', express.urlencoded(), async (request, response) => {
    const { event, orderOutcome } = parseInput(customerFormSchema, request.body, 'body');
    const customer = getCustomer(request.params.customerId);
    if (orderOutcome) customer.orderOutcome = orderOutcome;
    if (event && customer.latestPurchase) {
      applyStoreEvent(customer.latestPurchase, event);
      await notifyApi(customer.latestPurchase);
    }
    response.send(renderCustomerPage(customer));
  });

  return router;
}
