import { createContext, useContext } from 'react';

type RequirePro = () => Promise<boolean>;

export const RequireProContext = createContext<RequirePro | null>(null);

/**
 * Returns the function that resolves true at once with Pro. Without Pro it presents the paywall above
 * any open sheet, and resolves after the paywall has closed: true if Pro is then unlocked.
 */
export function useRequirePro(): RequirePro {
  const requirePro = useContext(RequireProContext);
  if (!requirePro) {
    throw new Error('useRequirePro was called outside PaywallProvider');
  }
  return requirePro;
}
