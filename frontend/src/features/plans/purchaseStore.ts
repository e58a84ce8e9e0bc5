import {
  type Entitlement,
  type PaidTier,
  planEndpoints,
  type StoreReceipt,
  storeReceiptSchema,
} from '@sanwen/core';
import { createStore, type StoreApi } from 'zustand';
import { RequestError, type RequestErrorCode } from '@/services/requestError';
import { createRuntimeHook, type Runtime } from '@/services/runtime';
import { readStoredValue, USER_KEY_PREFIX } from '@/services/storage';

const RECEIPTS_KEY = `${USER_KEY_PREFIX}undeliveredReceipts`;
const TEMPORARY_REFUSAL_CODES: RequestErrorCode[] = ['purchase_pending', 'store_not_configured'];

interface PurchaseData {
  undeliveredReceipts: StoreReceipt[];
  isDelivering: boolean;
  /** Consecutive deliveries that ended in a retryable error. */
  failureCount: number;
  /** The tier of the latest purchase, until the account has it or polling times out. */
  awaitedTier: PaidTier | null;
}

interface PurchaseState extends PurchaseData {
  loadStoredReceipts(): Promise<void>;
  /** Keeps `receipt` on the device until the server accepts it or refuses it permanently. */
  deliverReceipt(receipt: StoreReceipt): Promise<Entitlement>;
}

const INITIAL_DATA: PurchaseData = {
  undeliveredReceipts: [],
  isDelivering: false,
  failureCount: 0,
  awaitedTier: null,
};

export function isPermanentRefusal(error: unknown): boolean {
  return (
    error instanceof RequestError &&
    error.isRefusal &&
    !TEMPORARY_REFUSAL_CODES.includes(error.code)
  );
}

function createPurchaseStore({ api, deviceCache, session }: Runtime): StoreApi<PurchaseState> {
  function listOtherReceipts({ receipt }: StoreReceipt): StoreReceipt[] {
    return store.getState().undeliveredReceipts.filter((other) => other.receipt !== receipt);
  }

  async function saveReceipts(undeliveredReceipts: StoreReceipt[]): Promise<void> {
    if (!session.getState().token) return;
    store.setState({ undeliveredReceipts });
    await deviceCache.writeEssentialValue(RECEIPTS_KEY, undeliveredReceipts);
  }

  const store = createStore<PurchaseState>((set, get) => ({
    ...INITIAL_DATA,

    async loadStoredReceipts() {
      const storedReceipts = await readStoredValue(RECEIPTS_KEY, storeReceiptSchema.array());
      if (storedReceipts && session.getState().token) set({ undeliveredReceipts: storedReceipts });
    },

    async deliverReceipt(receipt) {
      set({ isDelivering: true });
      await saveReceipts([...listOtherReceipts(receipt), receipt]);
      try {
        const entitlement = await api.call(planEndpoints.verifyReceipt, { body: receipt });
        await saveReceipts(listOtherReceipts(receipt));
        await session.getState().refreshAccount();
        set({ failureCount: 0 });
        return entitlement;
      } catch (error) {
        if (isPermanentRefusal(error)) {
          await saveReceipts(listOtherReceipts(receipt));
          set({ awaitedTier: null, failureCount: 0 });
        } else {
          set({ failureCount: get().failureCount + 1 });
        }
        throw error;
      } finally {
        set({ isDelivering: false });
      }
    },
  }));

  session.subscribe(({ token, tier }) => {
    if (!token) store.setState(INITIAL_DATA);
    else if (tier === store.getState().awaitedTier) store.setState({ awaitedTier: null });
  });
  return store;
}

export const usePurchaseStore = createRuntimeHook(createPurchaseStore);
