import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useLayout } from '../hooks/useLayout';
import { Icon } from './Icon';
import { Text } from './Text';

export interface RowProps {
  icon?: LucideIcon;
  label: string;
  /** A second line under `label`. */
  detail?: string;
  /** The current value, at the trailing edge. */
  value?: string;
  tone?: 'text' | 'accent' | 'danger';
  /** Replaces the chevron of a pressable row. */
  accessory?: ReactNode;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** If defined, the row has the role `checkedRole`. */
  isChecked?: boolean;
  checkedRole?: 'radio' | 'switch' | 'checkbox';
  onPress?(): void;
}

const ROW_CLASSES = 'min-h-[54px] flex-row items-center gap-3 px-4 py-1.5';

export function Row({
  icon,
  label,
  detail,
  value,
  tone = 'text',
  accessory,
  isDisabled = false,
  isBusy,
  isChecked,
  checkedRole = 'radio',
  onPress,
}: RowProps) {
  const { hasLargeText } = useLayout();
  const valueText = value !== undefined && (
    <Text tone="textMuted" className={hasLargeText ? '' : 'max-w-[60%] text-right'}>
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && <Icon icon={icon} tone={tone === 'text' ? 'textMuted' : tone} />}
      <View className="flex-1 py-1">
        <Text tone={tone}>{label}</Text>
        {hasLargeText && valueText}
        {detail !== undefined && (
          <Text variant="caption" tone="textMuted">
            {detail}
          </Text>
        )}
      </View>
      {!hasLargeText && valueText}
      {accessory ??
        (onPress && (
          <View className="-ml-2 -mr-1">
            <Icon icon={ChevronRight} tone="textMuted" size={18} />
          </View>
        ))}
    </>
  );
  if (!onPress) {
    return <View className={ROW_CLASSES}>{content}</View>;
  }
  return (
    <Pressable
      role={isChecked === undefined ? 'button' : checkedRole}
      aria-label={[label, value, detail].filter(Boolean).join(', ')}
      aria-checked={isChecked}
      aria-busy={isBusy}
      disabled={isDisabled}
      className={`${ROW_CLASSES} active:bg-surface-muted ${isDisabled ? 'opacity-40' : ''}`}
      onPress={() => onPress()}
    >
      {content}
    </Pressable>
  );
}
