import { useEffect, useState } from 'react';
import { useIsOffline } from '@/hooks/useIsOffline';
import type { Billing, BillingProduct } from './billing';

interface Products {
  /** Undefined until the store has answered. */
  products: BillingProduct[] | undefined;
  hasFailed: boolean;
  reloadProducts(): void;
}

/** Loads the store's products, and again whenever the connection changes. */
export function useProducts(billing: Billing): Products {
  const [products, setProducts] = useState<BillingProduct[]>();
  const [hasFailed, setHasFailed] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  const isOffline = useIsOffline();

  useEffect(() => {
    billing.getProducts().then(setProducts, () => setHasFailed(true));
  }, [billing, attemptCount, isOffline]);

  return {
    products,
    // A store answers with an empty list when the products are not on sale in its region.
    hasFailed: products ? products.length === 0 : hasFailed,
    reloadProducts() {
      setProducts(undefined);
      setHasFailed(false);
      setAttemptCount(attemptCount + 1);
    },
  };
}
