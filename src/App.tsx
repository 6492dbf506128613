import { useEffect, useState } from 'react';

import { createApp } from './createApp';
import type { Services } from './services/Services';
import type { SettingsStore } from './stores/settingsStore';
import { AppShell } from './ui/AppShell';
import { RootProviders } from './ui/RootProviders';
import { DatabaseErrorScreen } from './ui/screens/startup/DatabaseErrorScreen';
import { LaunchScreen } from './ui/screens/startup/LaunchScreen';

export function App({ services, settings }: { services: Services; settings: SettingsStore }) {
  const [result, setResult] = useState<Awaited<ReturnType<typeof createApp>> | null>(null);

  useEffect(() => {
    if (!result) {
      createApp(services, settings).then(setResult);
    }
    if (!result?.ok) {
      return undefined;
    }
    result.value.start();
    return () => {
      result.value.stop();
    };
  }, [services, settings, result]);

  return (
    <RootProviders settings={settings} device={services.device}>
      {result === null && <LaunchScreen />}
      {result?.ok === true && <AppShell app={result.value} />}
      {result?.ok === false && (
        <DatabaseErrorScreen error={result.error} services={services} onRetry={() => setResult(null)} />
      )}
    </RootProviders>
  );
}
