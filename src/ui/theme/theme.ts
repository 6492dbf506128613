import { createContext, useContext } from 'react';

import { mixColors } from '../../domain/colors';
import { THEMES, type ColorScheme, type ThemeColors } from '../../domain/themes';

export interface Theme {
  colors: ThemeColors;
  colorScheme: ColorScheme;
}

/** A foreground color of text and icons. */
export type Tone = 'text' | 'textMuted' | 'accent' | 'onAccent' | 'danger' | 'background';

/** Shadows are styles, not classes: nativewind remounts a view when a shadow class is added to it. */
export const SHADOWS = {
  control: { boxShadow: '0 1px 3px rgba(0, 0, 0, 0.12)' },
  floating: { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.16)' },
  bar: { boxShadow: '0 -4px 20px rgba(0, 0, 0, 0.07)' },
} as const;

/** The background of a sheet or drawer. In dark mode it is lighter than the screen, so that its edge shows. */
export function getRaisedBackground({ colors, colorScheme }: Theme): string {
  return colorScheme === 'dark' ? mixColors(colors.background, colors.surface, 0.8) : colors.background;
}

export const ThemeContext = createContext<Theme>({ colors: THEMES.paper.light, colorScheme: 'light' });

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
