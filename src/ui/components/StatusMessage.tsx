import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

interface StatusMessageProps {
  icon: LucideIcon;
  title: string;
  message: string;
  /** The buttons that tell the user what to do next. */
  children?: ReactNode;
}

/** The empty, error or locked state of a screen or a card. */
export function StatusMessage({ icon, title, message, children }: StatusMessageProps) {
  return (
    <View className="w-full max-w-sm items-center gap-2 self-center px-6 py-8">
      <View className="mb-2 h-14 w-14 items-center justify-center rounded-card bg-surface-muted">
        <Icon icon={icon} tone="accent" size={26} />
      </View>
      <Text variant="heading" role="heading" className="text-center">
        {title}
      </Text>
      <Text variant="label" weight="medium" tone="textMuted" className="text-center">
        {message}
      </Text>
      {children ? <View className="mt-3 gap-2 self-stretch">{children}</View> : null}
    </View>
  );
}
