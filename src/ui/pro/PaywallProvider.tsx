import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react';

import { useApp } from '../hooks/useApp';
import { useToast } from '../overlays/useToast';
import { PaywallSheet } from './PaywallSheet';
import { UNLOCKED_MESSAGE } from './purchaseNotices';
import { RequireProContext } from './useRequirePro';

export function PaywallProvider({ children }: { children: ReactNode }) {
  const { stores, tasks } = useApp();
  const toast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const resolveRequest = useRef<((isUnlocked: boolean) => void) | null>(null);

  const requirePro = useCallback(async () => {
    if (stores.settings.getState().proUnlocked) {
      return true;
    }
    // A second tap can arrive before the paywall covers its button; only the first action resumes.
    if (resolveRequest.current) {
      return false;
    }
    setIsOpen(true);
    return new Promise<boolean>((resolve) => {
      resolveRequest.current = resolve;
    });
  }, [stores]);

  function closePaywall() {
    const { proUnlocked } = stores.settings.getState();
    setIsOpen(false);
    if (proUnlocked) {
      toast.show(UNLOCKED_MESSAGE);
    }
    resolveRequest.current?.(proUnlocked);
    resolveRequest.current = null;
  }

  // A pending purchase can be approved long after the paywall has closed.
  useEffect(
    () =>
      tasks.purchaseMonitor.status.subscribe((status, previousStatus) => {
        if (previousStatus.isPending && !status.isPending && stores.settings.getState().proUnlocked) {
          toast.show(UNLOCKED_MESSAGE);
        }
      }),
    [stores, tasks, toast],
  );

  return (
    <RequireProContext value={requirePro}>
      {children}
      {isOpen && <PaywallSheet onClose={closePaywall} />}
    </RequireProContext>
  );
}
