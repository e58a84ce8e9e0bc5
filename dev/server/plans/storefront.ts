import { ApiError } from '@sanwen/backend/http/apiError';
import { parseInput } from '@sanwen/backend/http/endpointRouter';
import type { BaseServices } from '@sanwen/backend/services';
import { PLAN_PRODUCT_IDS, type StoreName } from '@sanwen/core';
import { Router } from 'express';
import { z } from 'zod';
import { type Order, orderSchema, type ReceiptList, storeEventSchema } from '../../storefrontApi';
import { applyStoreEvent, createPurchase } from './purchaseLifecycle';
import type { StandInPurchase, StoreStandIn } from './storeStandIn';

/** The customer's side of a stand-in store: buying, restoring and managing a subscription. */
export function createStorefrontRouter(
  storeName: StoreName,
  store: StoreStandIn,
  { clock, http }: BaseServices,
): Router {
  const router = Router();
  const latestPurchaseByCustomer = new Map<string, StandInPurchase>();

  function findActivePurchase(customerId: string): StandInPurchase | undefined {
    const purchase = latestPurchaseByCustomer.get(customerId);
    return purchase && ['active', 'grace_period'].includes(purchase.status) ? purchase : undefined;
  }

  function fulfilOrder(order: Order, activePurchase?: StandInPurchase): StandInPurchase {
    const { tier, accountToken, isPending } = order;
    const fields = { accountToken, status: isPending ? 'pending' : 'active' } as const;
    if (!activePurchase) return createPurchase(store, tier, clock.now(), fields);

    const isUpgrade = tier === 'pro' && activePurchase.productId === PLAN_PRODUCT_IDS.plus;
    if (!isUpgrade)
      return Object.assign(activePurchase, { renewalProductId: PLAN_PRODUCT_IDS[tier] });

    // An upgrade keeps the App Store's originalTransactionId, but gets a new Google Play token.
    const { purchaseId } = activePurchase;
    const link = storeName === 'app_store' ? { purchaseId } : { replacedPurchaseId: purchaseId };
    return createPurchase(store, tier, clock.now(), { ...fields, ...link });
  }

  router.post('/customers/:customerId/orders', async (request, response) => {
    const { customerId } = request.params;
    const order = parseInput(orderSchema, request.body, 'body');
    const purchase = fulfilOrder(order, findActivePurchase(customerId));
    latestPurchaseByCustomer.set(customerId, purchase);
    response.json(await store.createReceipt(purchase));
  });

  router.get('/customers/:customerId/receipts', async (request, response) => {
    const purchase = findActivePurchase(request.params.customerId);
    const receipts = purchase ? [await store.createReceipt(purchase)] : [];
    response.json({ receipts } satisfies ReceiptList);
  });

  router.post('/customers/:customerId/events', async (request, response) => {
    const { event } = parseInput(z.object({ event: storeEventSchema }), request.body, 'body');
    const purchase = latestPurchaseByCustomer.get(request.params.customerId);
    if (!purchase) throw new ApiError('not_found', 'The customer has no purchase');
    applyStoreEvent(purchase, event);
    const { path, headers, body } = await store.createNotification(purchase);
    const delivery = await fetch(http.publicUrl + path, {
      method: 'POST',
      headers: { ...headers, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    response.sendStatus(delivery.status);
  });

  return router;
}
