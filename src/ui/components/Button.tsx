import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable } from 'react-native';

import { useSingleFlight } from '../hooks/useSingleFlight';
import { useTheme } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { className: 'bg-accent', tone: 'onAccent' },
  secondary: { className: 'bg-surface-muted', tone: 'text' },
  tonal: { className: 'bg-surface-muted', tone: 'accent' },
  danger: { className: 'bg-surface-muted', tone: 'danger' },
  link: { className: '', tone: 'accent' },
} as const;

const SIZE_CLASSES = { large: 'min-h-[52px] rounded-2xl px-4', pill: 'min-h-11 rounded-3xl px-4' } as const;

interface ButtonProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  isDisabled?: boolean;
  isBusy?: boolean;
  className?: string;
  /** Further presses are ignored until a returned promise settles. */
  onPress(): unknown;
}

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'primary',
  size = 'large',
  isDisabled = false,
  isBusy = false,
  className = '',
  onPress,
}: ButtonProps) {
  const { colors } = useTheme();
  const { className: variantClassName, tone } = VARIANTS[variant];
  const handlePress = useSingleFlight(() => onPress());
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      className={`flex-row items-center justify-center gap-2 py-2 active:opacity-70 ${SIZE_CLASSES[size]} ${variantClassName} ${isDisabled ? 'opacity-40' : ''} ${className}`}
      onPress={handlePress}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[tone]} />
      ) : (
        icon && <Icon icon={icon} tone={tone} size={18} />
      )}
      <Text
        variant={size === 'pill' ? 'label' : 'body'}
        weight="semibold"
        tone={tone}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
