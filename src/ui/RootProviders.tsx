import './theme/global.css';

import { TrueSheetProvider } from '@lodev09/react-native-true-sheet';
import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { DeviceService } from '../services/DeviceService';
import type { SettingsStore } from '../stores/settingsStore';
import { ErrorBoundary } from './components/ErrorBoundary';
import { DialogHost } from './overlays/DialogHost';
import { createOverlayStore, OverlayStoreContext } from './overlays/overlayStore';
import { ThemeProvider } from './theme/ThemeProvider';

interface RootProvidersProps {
  settings: SettingsStore;
  device: DeviceService;
  children: ReactNode;
}

/** The providers that do not need an open database. */
export function RootProviders({ settings, device, children }: RootProvidersProps) {
  const [overlayStore] = useState(createOverlayStore);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider settings={settings} device={device}>
          <OverlayStoreContext value={overlayStore}>
            <TrueSheetProvider>
              <ErrorBoundary>{children}</ErrorBoundary>
              <DialogHost />
            </TrueSheetProvider>
          </OverlayStoreContext>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
