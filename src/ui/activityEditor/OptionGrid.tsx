import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

export function OptionGrid({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap p-2">
      {children}
    </View>
  );
}

interface OptionCellProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  children: ReactNode;
}

/** One of six cells in a row of an `OptionGrid`. */
export function OptionCell({ label, isSelected, onPress, children }: OptionCellProps) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      className="h-12 w-[16.66%] items-center justify-center active:opacity-60"
      onPress={onPress}
    >
      {children}
    </Pressable>
  );
}
