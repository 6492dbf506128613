import Pointer from 'lucide-react-native/icons/pointer';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';

import { FadeInView } from '../../components/FadeInView';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { useLayout } from '../../hooks/useLayout';
import { useOverlayStore } from '../../overlays/overlayStore';
import { SHADOWS } from '../../theme/theme';

const MAX_TEXT_SCALE = 1.4;

/** Displayed from the first activity until it is dismissed or a plan is painted. */
export function PaintHint() {
  const { settings } = useApp().stores;
  const { isTablet, isNarrow, hasLargeText } = useLayout();
  const margin = isTablet ? 16 : 8;
  // A toast appears at the same position.
  const hasToast = useStore(useOverlayStore(), ({ toast }) => toast !== null);
  if (hasToast) {
    return null;
  }
  return (
    <FadeInView offsetY={12} style={{ position: 'absolute', left: margin, right: margin, bottom: 10 }}>
      <View
        className="flex-row items-center gap-3 rounded-card border border-border bg-surface py-2.5 pl-4 pr-2"
        style={SHADOWS.floating}
      >
        {!isNarrow && !hasLargeText && <Icon icon={Pointer} tone="accent" size={22} />}
        <View className="flex-1">
          <Text variant="label" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            Drag on the grid to paint
          </Text>
          <Text variant="caption" tone="textMuted" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            {'Swipe the times to scroll.\nHold a block to move it.'}
          </Text>
        </View>
        <Pressable
          role="button"
          className="h-11 justify-center px-2 active:opacity-60"
          onPress={() => settings.setState({ hasSeenPaintHint: true })}
        >
          <Text variant="label" tone="accent" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
            Got it
          </Text>
        </Pressable>
      </View>
    </FadeInView>
  );
}
