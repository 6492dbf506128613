import Timer from 'lucide-react-native/icons/timer';
import { Keyboard, View } from 'react-native';

import { Row } from '../components/Row';
import { SegmentedControl } from '../components/SegmentedControl';
import { COMPACT_TEXT_SCALE, TABULAR_FIGURES, Text } from '../components/Text';
import { TextField } from '../components/TextField';

export const PRESET_DELAYS_MIN = [5, 10, 15, 30, 40, 60];

const PRESET_OPTIONS = PRESET_DELAYS_MIN.map((value) => ({
  value,
  label: String(value),
  accessibilityLabel: `${value} minutes`,
}));

interface DelayFieldProps {
  text: string;
  /** Null if `text` is invalid. */
  delayMin: number | null;
  onChangeText(text: string): void;
}

export function DelayField({ text, delayMin, onChangeText }: DelayFieldProps) {
  function selectPreset(presetMin: number | null) {
    Keyboard.dismiss();
    onChangeText(String(presetMin));
  }

  const input = (
    <View className="flex-row items-center gap-2">
      <TextField
        label="Delay in minutes"
        variant="heading"
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={COMPACT_TEXT_SCALE}
        className={`w-20 rounded-control border bg-surface-muted px-2 ${delayMin === null ? 'border-danger' : 'border-transparent'}`}
        style={[TABULAR_FIGURES, { textAlign: 'center' }]}
        value={text}
        onChangeText={onChangeText}
      />
      <Text tone="textMuted" maxFontSizeMultiplier={COMPACT_TEXT_SCALE}>
        min
      </Text>
    </View>
  );

  return (
    <View className="pb-2 pt-1">
      <Row icon={Timer} label="Late by" accessory={input} />
      <SegmentedControl<number | null>
        label="Delay"
        options={PRESET_OPTIONS}
        value={delayMin}
        className="mx-2"
        onChange={selectPreset}
      />
    </View>
  );
}
