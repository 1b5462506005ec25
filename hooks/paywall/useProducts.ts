import { useEffect, useState } from 'react';

import { getStoreFailure, type StoreFailure } from '@/hooks/paywall/storeFailure';
import { useRuntime } from '@/hooks/useRuntime';
import type { Product } from '@/services/platform/Billing';

type ProductQuery =
  { status: 'loading' } | { status: 'loaded'; products: Product[] } | { status: 'failed'; failure: StoreFailure };

/** Loads the store's products. A failed query is repeated when the app returns to the foreground. */
export function useProducts(): { query: ProductQuery; retryQuery(): void } {
  const { billing, appLifecycle } = useRuntime().platform;
  const [query, setQuery] = useState<ProductQuery>({ status: 'loading' });

  useEffect(() => {
    if (query.status !== 'loading') return;
    billing.getProducts().then(
      (products) => setQuery({ status: 'loaded', products }),
      (error: unknown) => setQuery({ status: 'failed', failure: getStoreFailure(error) }),
    );
  }, [billing, query.status]);

  useEffect(() => {
    if (query.status !== 'failed') return;
    return appLifecycle.onForegroundChange((isForeground) => {
      if (isForeground) setQuery({ status: 'loading' });
    });
  }, [appLifecycle, query.status]);

  return { query, retryQuery: () => setQuery({ status: 'loading' }) };
}
