import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Platform, Pressable, View } from 'react-native';

import { getContrastRatio, getTextColor, mixColors } from '../../domain/colors';
import type { StepDirection } from '../../domain/timeInput';
import { formatTime } from '../../domain/timeLabels';
import { TABULAR_FIGURES, Text } from '../components/Text';
import { TextField } from '../components/TextField';
import { useTime } from '../hooks/useApp';
import { useLayout } from '../hooks/useLayout';
import { useTheme } from '../theme/theme';

const STEP_BUTTONS = [
  { direction: -1, Glyph: Minus, suffix: 'earlier' },
  { direction: 1, Glyph: Plus, suffix: 'later' },
] as const;

const MIN_FIELD_CONTRAST = 1.1;

/** Moves away from `textColor`, which raises the text's contrast. A near-black or near-white card has no room for that. */
function getFieldColor(cardColor: string, textColor: string): string {
  const fieldColor = mixColors(cardColor, textColor === '#FFFFFF' ? '#000000' : '#FFFFFF', 0.32);
  return getContrastRatio(fieldColor, cardColor) >= MIN_FIELD_CONTRAST
    ? fieldColor
    : mixColors(cardColor, textColor, 0.1);
}

/** Android has no keypad with both digits and letters, which AM and PM need, so it gets the full keyboard. */
function getKeyboardType(uses24HourClock: boolean) {
  return Platform.OS === 'android' && uses24HourClock ? 'numeric' : 'numbers-and-punctuation';
}

interface TimeFieldProps {
  label: string;
  /** Displayed after `label`, but not part of the accessible name. */
  labelSuffix?: string;
  minuteOfDay: number;
  /** Shown instead of `minuteOfDay` unless it is null. */
  typedText: string | null;
  /** The color of the card behind the field. */
  cardColor: string;
  isInvalid: boolean;
  onChangeText(text: string): void;
  onBlur(): void;
  onStep(direction: StepDirection): void;
}

/** A time that is typed or stepped, on a card in an activity's color. */
export function TimeField({
  label,
  labelSuffix,
  minuteOfDay,
  typedText,
  cardColor,
  isInvalid,
  onChangeText,
  onBlur,
  onStep,
}: TimeFieldProps) {
  const { colors } = useTheme();
  const { isNarrow } = useLayout();
  const uses24HourClock = useTime('uses24HourClock');
  const [isFocused, setIsFocused] = useState(false);
  const text = typedText ?? formatTime(minuteOfDay, uses24HourClock);
  // The danger color can match `cardColor`, so an invalid field takes the theme's surface as its background.
  const color = isInvalid ? colors.danger : getTextColor(cardColor);
  const backgroundColor = isInvalid ? colors.surface : getFieldColor(cardColor, color);
  const borderColor = isInvalid || isFocused ? color : backgroundColor;

  return (
    <View className="overflow-hidden rounded-control border-2" style={{ backgroundColor, borderColor }}>
      <Text variant="caption" weight="semibold" numberOfLines={1} className="px-3 pt-2" style={{ color }}>
        {labelSuffix === undefined ? label : `${label} · ${labelSuffix}`}
      </Text>
      <TextField
        label={label}
        variant={isNarrow && !uses24HourClock ? 'heading' : 'title'}
        value={text}
        keyboardType={getKeyboardType(uses24HourClock)}
        returnKeyType="done"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        cursorColor={color}
        className="-mt-1 px-3 py-0"
        style={[TABULAR_FIGURES, { color }]}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
      />
      <View className="flex-row gap-px pt-px" style={{ backgroundColor: cardColor }}>
        {STEP_BUTTONS.map(({ direction, Glyph, suffix }) => (
          <Pressable
            key={suffix}
            role="button"
            aria-label={`${label} ${suffix}`}
            accessibilityValue={{ text }}
            className="h-11 flex-1 items-center justify-center active:opacity-50"
            style={{ backgroundColor }}
            onPress={() => onStep(direction)}
          >
            <Glyph color={color} size={18} />
          </Pressable>
        ))}
      </View>
    </View>
  );
}
