import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { View } from 'react-native';

import { clamp } from '../../domain/dragRanges';
import { parseInterval } from '../../domain/intervals';
import { MAX_REPEAT_INTERVAL } from '../../domain/recordSchema';
import { useLayout } from '../hooks/useLayout';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { COMPACT_TEXT_SCALE, TABULAR_FIGURES, Text } from './Text';
import { TextField } from './TextField';

interface IntervalRowProps {
  /** The typed text, which may be invalid. */
  text: string;
  unit: 'day' | 'week' | 'month';
  onChangeText(text: string): void;
}

/** A card row for "Every N weeks", in which N is stepped or typed. */
export function IntervalRow({ text, unit, onChangeText }: IntervalRowProps) {
  const { hasLargeText } = useLayout();
  const interval = parseInterval(text);
  const stepInterval = (step: number) =>
    onChangeText(String(clamp((interval || 0) + step, 1, MAX_REPEAT_INTERVAL)));
  return (
    <View className="min-h-[54px] flex-row flex-wrap items-center gap-x-3 py-1.5 pl-4 pr-3">
      <Icon icon={Repeat} tone="textMuted" />
      <Text className={hasLargeText ? 'grow' : 'flex-1'}>
        {interval === 1 ? `Every ${unit}` : `Every ${interval || '…'} ${unit}s`}
      </Text>
      <View className="ml-auto flex-row rounded-3xl bg-surface-muted">
        <IconButton
          icon={Minus}
          label="Decrease interval"
          isDisabled={interval === 1}
          onPress={() => stepInterval(-1)}
        />
        <TextField
          label="Interval"
          value={text}
          inputMode="numeric"
          returnKeyType="done"
          selectTextOnFocus
          maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
          className="w-11 p-0 text-center"
          style={TABULAR_FIGURES}
          onChangeText={onChangeText}
        />
        <IconButton
          icon={Plus}
          label="Increase interval"
          isDisabled={interval === MAX_REPEAT_INTERVAL}
          onPress={() => stepInterval(1)}
        />
      </View>
    </View>
  );
}
