import Pin from 'lucide-react-native/icons/pin';
import { Pressable, View } from 'react-native';

import { useTheme } from '../theme/theme';

interface FixedSwitchProps {
  label: string;
  isOn: boolean;
  /** The colors of the icon and of its circle while the switch is off. */
  color: string;
  fill: string;
  onPress(): void;
}

export function FixedSwitch({ label, isOn, color, fill, onPress }: FixedSwitchProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      className="h-11 w-11 items-center justify-center active:opacity-60"
      onPress={onPress}
    >
      <View
        className="h-9 w-9 items-center justify-center rounded-full"
        style={{ backgroundColor: isOn ? colors.accent : fill }}
      >
        <Pin size={17} color={isOn ? colors.onAccent : color} fill={isOn ? colors.onAccent : 'none'} />
      </View>
    </Pressable>
  );
}
