import type { ReactNode } from 'react';

export function PaywallProvider({ children }: { children: ReactNode }) {
  return children;
}
