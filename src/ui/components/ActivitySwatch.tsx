import { View } from 'react-native';

import { getTextColor } from '../../domain/colors';
import type { Activity } from '../../domain/records';
import { getFirstCharacter } from '../../domain/text';
import { ACTIVITY_ICONS } from '../theme/activityIcons';
import { getFillStyle } from '../theme/fillStyle';
import { useTheme } from '../theme/theme';
import { ActivityGlyph } from './ActivityGlyph';
import { Text } from './Text';

interface ActivitySwatchProps {
  activity: Pick<Activity, 'name' | 'color' | 'icon'>;
  size: number;
}

/** A rounded square in the activity's color, with its icon or, without one, its initial. */
export function ActivitySwatch({ activity, size }: ActivitySwatchProps) {
  const { colors } = useTheme();
  const color = getTextColor(activity.color);
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={[getFillStyle(activity.color, colors), { width: size, height: size, borderRadius: size * 0.3 }]}
    >
      {ACTIVITY_ICONS.has(activity.icon ?? '') ? (
        <ActivityGlyph icon={activity.icon} color={color} size={Math.round(size * 0.5)} />
      ) : (
        <Text
          weight="bold"
          allowFontScaling={false}
          style={{ color, fontSize: size * 0.45, lineHeight: size * 0.6 }}
        >
          {getFirstCharacter(activity.name.trim()).toUpperCase()}
        </Text>
      )}
    </View>
  );
}
