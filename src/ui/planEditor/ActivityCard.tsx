import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getTextColor } from '../../domain/colors';
import type { Activity } from '../../domain/records';
import { ActivityGlyph } from '../components/ActivityGlyph';
import { Text } from '../components/Text';
import { getFillStyle } from '../theme/fillStyle';
import { useTheme } from '../theme/theme';

interface ActivityCardProps {
  activity: Activity;
  /** Shown opposite the activity's name. */
  summary: string;
  children: ReactNode;
}

export function ActivityCard({ activity, summary, children }: ActivityCardProps) {
  const { colors } = useTheme();
  const color = getTextColor(activity.color);
  return (
    <View className="gap-3 rounded-card p-3" style={getFillStyle(activity.color, colors)}>
      <View className="flex-row items-center gap-2 px-1 pt-0.5">
        <ActivityGlyph icon={activity.icon} color={color} size={20} />
        <Text variant="heading" numberOfLines={2} className="flex-1" style={{ color }}>
          {activity.name}
        </Text>
        <Text variant="label" isNumeric maxFontSizeMultiplier={1.5} style={{ color }}>
          {summary}
        </Text>
      </View>
      {children}
    </View>
  );
}
