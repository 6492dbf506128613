import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSyncAlert } from './useSyncAlert';

/** Draws a dot on the top corner of `children`, an icon, while sync requires a user action. */
export function SyncAlertBadge({ children }: { children: ReactNode }) {
  const hasAlert = useSyncAlert() !== undefined;
  return (
    <View>
      {children}
      {hasAlert && (
        <View
          testID="sync-alert-badge"
          className="absolute -right-1.5 -top-1 h-3 w-3 rounded-full border-2 border-background bg-danger"
        />
      )}
    </View>
  );
}
