import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { COMPACT_TEXT_SCALE, Text } from '../components/Text';

export const SWATCH_SIZE = 42;

const EDIT_ACTIONS = [{ name: 'edit', label: 'Edit activity' }];
const LABEL_STYLE = { fontSize: 11 };

interface PaletteItemProps {
  label: string;
  accessibilityLabel?: string;
  width: number;
  isSelected?: boolean;
  onPress(): void;
  onEdit?(): void;
  /** A square of `SWATCH_SIZE`. */
  children: ReactNode;
}

export function PaletteItem({
  label,
  accessibilityLabel = label,
  width,
  isSelected,
  onPress,
  onEdit,
  children,
}: PaletteItemProps) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      accessibilityActions={onEdit && EDIT_ACTIONS}
      className="items-center gap-0.5 px-px active:opacity-60"
      style={{ width }}
      onAccessibilityAction={onEdit}
      onLongPress={onEdit}
      onPress={onPress}
    >
      <View className={`rounded-[17px] border-2 p-0.5 ${isSelected ? 'border-text' : 'border-transparent'}`}>
        {children}
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'semibold' : 'medium'}
        tone={isSelected ? 'text' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        className="max-w-full"
        style={LABEL_STYLE}
      >
        {label}
      </Text>
    </Pressable>
  );
}
