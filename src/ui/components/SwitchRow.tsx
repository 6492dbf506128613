import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { mixColors } from '../../domain/colors';
import { SHADOWS, useTheme } from '../theme/theme';
import { Row, type RowProps } from './Row';

const THUMB_TRAVEL = 20;

function SwitchTrack({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  const trackColor = isOn ? colors.accent : mixColors(colors.surfaceMuted, colors.textMuted, 0.4);
  return (
    <View className="h-[31px] w-[51px] flex-row rounded-full p-0.5" style={{ backgroundColor: trackColor }}>
      <Animated.View style={thumbStyle}>
        <View
          className="h-[27px] w-[27px] rounded-full"
          style={[SHADOWS.control, { backgroundColor: isOn ? colors.onAccent : '#FFFFFF' }]}
        />
      </Animated.View>
    </View>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'icon' | 'label' | 'detail' | 'isDisabled'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <Row
      {...rowProps}
      isChecked={isOn}
      checkedRole="switch"
      accessory={<SwitchTrack isOn={isOn} />}
      onPress={() => onChange(!isOn)}
    />
  );
}
