import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';

import type { Tone } from '../theme/theme';

const VARIANTS = {
  title: { className: 'text-title', weight: 'bold', maxScale: 1.3 },
  heading: { className: 'text-heading', weight: 'bold', maxScale: 1.7 },
  body: { className: 'text-body', weight: 'medium', maxScale: 2 },
  label: { className: 'text-label', weight: 'semibold', maxScale: 2 },
  caption: { className: 'text-caption', weight: 'medium', maxScale: 2 },
} as const;

const WEIGHT_CLASSES = { medium: 'font-medium', semibold: 'font-semibold', bold: 'font-bold' } as const;

const TONE_CLASSES: Record<Tone, string> = {
  text: 'text-text',
  textMuted: 'text-text-muted',
  accent: 'text-accent',
  onAccent: 'text-on-accent',
  danger: 'text-danger',
  background: 'text-background',
};

/** The `maxFontSizeMultiplier` of text in a control or cell of fixed size. */
export const COMPACT_TEXT_SCALE = 1.2;

export const TABULAR_FIGURES: TextStyle = { fontVariant: ['tabular-nums'] };

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: keyof typeof WEIGHT_CLASSES;
  tone?: Tone;
  /** Uses tabular figures. */
  isNumeric?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  tone = 'text',
  isNumeric,
  className = '',
  style,
  ...props
}: TextProps) {
  const defaults = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={defaults.maxScale}
      {...props}
      className={`font-sans ${defaults.className} ${WEIGHT_CLASSES[weight ?? defaults.weight]} ${TONE_CLASSES[tone]} ${className}`}
      style={isNumeric ? [TABULAR_FIGURES, style] : style}
    />
  );
}
