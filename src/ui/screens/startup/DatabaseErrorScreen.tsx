import type { OpenError } from '../../../database/database';
import type { Services } from '../../../services/Services';
import type { SettingsStore } from '../../../stores/settingsStore';

export function DatabaseErrorScreen(_props: {
  error: OpenError;
  services: Services;
  settings: SettingsStore;
  onRetry(): void;
}) {
  return null;
}
