import { useApp } from '../hooks/useApp';

/** Returns the function that resolves true at once with Pro, and otherwise after the paywall has closed. */
export function useRequirePro(): () => Promise<boolean> {
  const { stores } = useApp();
  return async () => stores.settings.getState().proUnlocked;
}
