import type { LucideIcon } from 'lucide-react-native';
import { Fragment, type ComponentType, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';

const BACKGROUND_CLASSES = { plain: '', secondary: 'bg-surface-muted', primary: 'bg-accent' } as const;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  accessibilityHint?: string;
  /** Wraps the icon, to draw a badge on it. */
  Badge?: ComponentType<{ children: ReactNode }>;
  variant?: keyof typeof BACKGROUND_CLASSES;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  accessibilityHint,
  Badge = Fragment,
  variant = 'plain',
  isDisabled = false,
  onPress,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={accessibilityHint}
      disabled={isDisabled}
      className={`h-11 w-11 p-0.5 active:opacity-60 ${isDisabled ? 'opacity-30' : ''}`}
      onPress={() => onPress()}
    >
      <View className={`flex-1 items-center justify-center rounded-full ${BACKGROUND_CLASSES[variant]}`}>
        <Badge>
          <Icon icon={icon} tone={variant === 'primary' ? 'onAccent' : 'text'} size={22} />
        </Badge>
      </View>
    </Pressable>
  );
}
