import { useEffect, useMemo, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { THEMES } from '../../domain/themes';
import type { DeviceService } from '../../services/DeviceService';
import type { SettingsStore } from '../../stores/settingsStore';
import { ThemeContext } from './theme';
import { ThemeScope } from './ThemeScope';

interface ThemeProviderProps {
  settings: SettingsStore;
  device: DeviceService;
  children: ReactNode;
}

export function ThemeProvider({ settings, device, children }: ThemeProviderProps) {
  const themeName = useStore(settings, (state) => state.theme);
  const appearance = useStore(settings, (state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemScheme : appearance;
  const theme = useMemo(
    () => ({ colors: THEMES[themeName][colorScheme], colorScheme }),
    [themeName, colorScheme],
  );

  useEffect(() => device.setAppearance(appearance, themeName), [device, appearance, themeName]);

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ThemeScope className="flex-1 bg-background">{children}</ThemeScope>
    </ThemeContext>
  );
}
