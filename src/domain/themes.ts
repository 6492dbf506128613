export const THEME_NAMES = ['paper', 'graphite', 'ocean', 'forest'] as const;

export type ThemeName = (typeof THEME_NAMES)[number];

export type ColorScheme = 'light' | 'dark';

export interface ThemeColors {
  background: string;
  surface: string;
  surfaceMuted: string;
  border: string;
  text: string;
  textMuted: string;
  accent: string;
  onAccent: string;
  danger: string;
}

/** The screens and the widgets share these colors. */
export const THEMES: Record<ThemeName, Record<ColorScheme, ThemeColors>> = {
  paper: {
    light: {
      background: '#FAF7F2',
      surface: '#FFFFFF',
      surfaceMuted: '#F0EBE2',
      border: '#E6DFD3',
      text: '#221E1A',
      textMuted: '#6C645A',
      accent: '#4F46C8',
      onAccent: '#FFFFFF',
      danger: '#BE2A34',
    },
    dark: {
      background: '#161412',
      surface: '#221F1C',
      surfaceMuted: '#2E2A26',
      border: '#36312C',
      text: '#F5F0E8',
      textMuted: '#A9A095',
      accent: '#B3ABFF',
      onAccent: '#17123D',
      danger: '#FF8A8E',
    },
  },
  graphite: {
    light: {
      background: '#F6F6F8',
      surface: '#FFFFFF',
      surfaceMuted: '#EAEAEF',
      border: '#E0E0E6',
      text: '#16161A',
      textMuted: '#62626D',
      accent: '#16161A',
      onAccent: '#FFFFFF',
      danger: '#BE2A34',
    },
    dark: {
      background: '#000000',
      surface: '#17171A',
      surfaceMuted: '#26262B',
      border: '#2B2B31',
      text: '#F4F4F7',
      textMuted: '#9E9EAA',
      accent: '#F4F4F7',
      onAccent: '#16161A',
      danger: '#FF8A8E',
    },
  },
  ocean: {
    light: {
      background: '#F1F7FB',
      surface: '#FFFFFF',
      surfaceMuted: '#E1ECF4',
      border: '#D5E3ED',
      text: '#0F2230',
      textMuted: '#506677',
      accent: '#076C96',
      onAccent: '#FFFFFF',
      danger: '#BE2A34',
    },
    dark: {
      background: '#0B1622',
      surface: '#142333',
      surfaceMuted: '#1D3044',
      border: '#22374D',
      text: '#EAF3FA',
      textMuted: '#93A9BC',
      accent: '#62C8F0',
      onAccent: '#06213A',
      danger: '#FF8A8E',
    },
  },
  forest: {
    light: {
      background: '#F4F7F1',
      surface: '#FFFFFF',
      surfaceMuted: '#E5ECE0',
      border: '#DAE3D3',
      text: '#17241B',
      textMuted: '#566858',
      accent: '#25714A',
      onAccent: '#FFFFFF',
      danger: '#BE2A34',
    },
    dark: {
      background: '#0F1712',
      surface: '#19241D',
      surfaceMuted: '#233128',
      border: '#29382E',
      text: '#ECF4EC',
      textMuted: '#9AAF9E',
      accent: '#7AD6A0',
      onAccent: '#082314',
      danger: '#FF8A8E',
    },
  },
};
