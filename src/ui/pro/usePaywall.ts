import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { Product, PurchaseResult, RestoreResult } from '../../services/PurchaseService';
import type { NoticeProps } from '../components/Notice';
import { useApp } from '../hooks/useApp';
import { PURCHASE_NOTICES } from './purchaseNotices';

export interface Paywall {
  /** Null until the store has answered, and if it is unavailable. */
  product: Product | null;
  /** The store request in flight. */
  request: 'load' | 'buy' | 'restore' | null;
  notice: NoticeProps | null;
  loadProduct(): Promise<void>;
  buyPro(): Promise<void>;
  restorePro(): Promise<void>;
}

export function usePaywall(): Paywall {
  const { services, tasks } = useApp();
  const { purchaseMonitor } = tasks;
  const isPending = useStore(purchaseMonitor.status, (status) => status.isPending);
  const [product, setProduct] = useState<Product | null>(null);
  const [request, setRequest] = useState<Paywall['request']>('load');
  const [result, setResult] = useState<PurchaseResult | RestoreResult | null>(null);

  const runRequest = useCallback(
    async (name: Paywall['request'], sendRequest: () => Promise<PurchaseResult | RestoreResult | null>) => {
      setRequest(name);
      setResult(null);
      setResult(await sendRequest());
      setRequest(null);
    },
    [],
  );

  const loadProduct = useCallback(
    () =>
      runRequest('load', async () => {
        const loadedProduct = await services.purchases.loadProduct();
        setProduct(loadedProduct);
        return loadedProduct ? null : 'unavailable';
      }),
    [runRequest, services],
  );

  useEffect(() => {
    loadProduct();
  }, [loadProduct]);

  const resultNotice = result === null ? null : PURCHASE_NOTICES[result];
  return {
    product,
    request,
    notice: resultNotice ?? (isPending ? PURCHASE_NOTICES.pending : null),
    loadProduct,
    buyPro: () => runRequest('buy', purchaseMonitor.buyPro),
    restorePro: () => runRequest('restore', purchaseMonitor.restorePro),
  };
}
