import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useLayout } from '../hooks/useLayout';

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

/** A row of an `OptionGrid` has six cells, or eight on a tablet. */
export function OptionCell({ label, isSelected, onPress, children }: OptionCellProps) {
  const { isTablet } = useLayout();
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      className={`h-12 items-center justify-center active:opacity-60 ${isTablet ? 'w-[12.5%]' : 'w-[16.66%]'}`}
      onPress={onPress}
    >
      {children}
    </Pressable>
  );
}
