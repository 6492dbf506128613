import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { getTextColor } from '../../domain/colors';
import { getFillStyle } from '../theme/fillStyle';
import { useTheme } from '../theme/theme';
import { Text } from './Text';

interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  leading?: ReactNode;
  /** If defined, the chip is a radio button. */
  isSelected?: boolean;
  /** The fill when selected; defaults to the accent color. */
  selectedColor?: string;
  onPress(): void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  leading,
  isSelected,
  selectedColor,
  onPress,
}: ChipProps) {
  const { colors } = useTheme();
  const fill = selectedColor ?? colors.accent;
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      className="min-h-11 max-w-64 flex-row items-center justify-center gap-2 rounded-3xl bg-surface-muted px-4 active:opacity-60"
      style={isSelected && getFillStyle(fill, colors)}
      onPress={() => onPress()}
    >
      {leading}
      <Text
        variant="label"
        numberOfLines={1}
        className="shrink"
        style={isSelected && { color: getTextColor(fill) }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
