import { Pressable, View } from 'react-native';

import { mixColors } from '../../domain/colors';
import { SHADOWS, useTheme } from '../theme/theme';
import { COMPACT_TEXT_SCALE, Text } from './Text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  /** Uses caption text and sizes each segment by its label, for a narrow container. */
  isDense?: boolean;
  className?: string;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  isDense,
  className = '',
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors, colorScheme } = useTheme();
  const selectedColor =
    colorScheme === 'dark' ? mixColors(colors.surfaceMuted, colors.text, 0.14) : colors.surface;
  return (
    <View role="radiogroup" aria-label={label} className={`h-11 flex-row px-0.5 ${className}`}>
      <View className="absolute inset-x-0 inset-y-1 rounded-control bg-surface-muted" />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            className={`min-w-11 py-1.5 active:opacity-60 ${isDense ? 'shrink grow' : 'flex-1'}`}
            onPress={() => onChange(option.value)}
          >
            <View
              className="flex-1 items-center justify-center rounded-block"
              style={isSelected && [SHADOWS.control, { backgroundColor: selectedColor }]}
            >
              <Text
                variant={isDense ? 'caption' : 'label'}
                weight="semibold"
                tone={isSelected ? 'text' : 'textMuted'}
                numberOfLines={1}
                maxFontSizeMultiplier={isDense ? 1 : COMPACT_TEXT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
