import type { AppInstance } from '../createApp';
import { LoadError } from './components/LoadError';
import { ScrollableFill } from './components/ScrollableFill';
import { ActivitiesContext, useActivitiesQuery } from './hooks/useActivities';
import { AppInstanceContext } from './hooks/useApp';
import { Navigator } from './navigation/Navigator';
import { PaywallProvider } from './pro/PaywallProvider';
import { LaunchScreen } from './screens/startup/LaunchScreen';

function AppContent() {
  const { data: activities, hasFailed, retry } = useActivitiesQuery();
  if (!activities) {
    return hasFailed ? (
      <ScrollableFill>
        <LoadError onRetry={retry} />
      </ScrollableFill>
    ) : (
      <LaunchScreen />
    );
  }
  return (
    <ActivitiesContext value={activities}>
      <PaywallProvider>
        <Navigator />
      </PaywallProvider>
    </ActivitiesContext>
  );
}

/** The user interface of an app whose database is open. */
export function AppShell({ app }: { app: AppInstance }) {
  return (
    <AppInstanceContext value={app}>
      <AppContent />
    </AppInstanceContext>
  );
}
