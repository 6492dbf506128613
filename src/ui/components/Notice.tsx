import type { LucideIcon } from 'lucide-react-native';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { mixColors } from '../../domain/colors';
import { useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message: string;
  isError: boolean;
}

/** Shows and announces the outcome of a request, beside the control that started it. */
export function Notice({ icon, title, message, isError }: NoticeProps) {
  const { colors } = useTheme();
  const backgroundColor = isError ? mixColors(colors.surface, colors.danger, 0.08) : colors.surfaceMuted;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  return (
    <View
      accessible
      role="alert"
      className="flex-row items-center gap-2.5 rounded-control px-2.5 py-3"
      style={{ backgroundColor }}
    >
      <Icon icon={icon} tone={isError ? 'danger' : 'textMuted'} />
      <View className="flex-1 gap-0.5">
        <Text variant="label" tone={isError ? 'danger' : 'text'}>
          {title}
        </Text>
        <Text variant="caption">{message}</Text>
      </View>
    </View>
  );
}
