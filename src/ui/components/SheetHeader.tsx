import { Pressable, View } from 'react-native';

import { useSingleFlight } from '../hooks/useSingleFlight';
import { Text } from './Text';

const MAX_TEXT_SCALE = 1.3;

interface SheetHeaderProps {
  title: string;
  cancelLabel?: string;
  confirmLabel?: string;
  isConfirmDisabled?: boolean;
  onCancel(): void;
  /** Further presses are ignored until a returned promise settles. Without it there is no confirm button. */
  onConfirm?(): unknown;
}

export function SheetHeader({
  title,
  cancelLabel = 'Cancel',
  confirmLabel = 'Save',
  isConfirmDisabled = false,
  onCancel,
  onConfirm,
}: SheetHeaderProps) {
  const confirm = useSingleFlight(() => onConfirm?.());
  return (
    <View className="flex-row items-center gap-2 px-4 pb-2">
      <View className="min-w-[72px] items-start">
        <Pressable
          role="button"
          className="min-h-11 min-w-11 justify-center px-1 active:opacity-60"
          onPress={() => onCancel()}
        >
          <Text tone="textMuted" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {cancelLabel}
          </Text>
        </Pressable>
      </View>
      <Text
        variant="heading"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        className="flex-1 text-center"
      >
        {title}
      </Text>
      <View className="min-w-[72px] items-end">
        {onConfirm && (
          <Pressable
            role="button"
            disabled={isConfirmDisabled}
            className={`min-h-11 justify-center active:opacity-70 ${isConfirmDisabled ? 'opacity-40' : ''}`}
            onPress={confirm}
          >
            <View className="rounded-3xl bg-accent px-4 py-2">
              <Text weight="semibold" tone="onAccent" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
                {confirmLabel}
              </Text>
            </View>
          </Pressable>
        )}
      </View>
    </View>
  );
}
