/** The routes through which the app's local `Billing` talks to the stand-in stores. */
import { paidTierSchema, type StoreReceipt } from '@sanwen/core';
import { z } from 'zod';

export const orderSchema = z.object({
  tier: paidTierSchema,
  accountToken: z.uuid(),
  isPending: z.boolean().default(false),
});
export type Order = z.output<typeof orderSchema>;

export const storeEventSchema = z.enum([
  'approve',
  'renew',
  'cancel',
  'fail_payment',
  'suspend',
  'expire',
  'refund',
]);
export type StoreEvent = z.infer<typeof storeEventSchema>;

export interface ReceiptList {
  receipts: StoreReceipt[];
}
