import Pointer from 'lucide-react-native/icons/pointer';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { FadeInView } from '../../components/FadeInView';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';
import { useOverlayStore } from '../../overlays/overlayStore';
import { SHADOWS } from '../../theme/theme';

const POSITION_STYLE = { position: 'absolute', left: 12, right: 12, bottom: 10 } as const;

/** Displayed from the first activity until it is dismissed or a plan is painted. */
export function PaintHint() {
  const { settings } = useApp().stores;
  // A toast appears at the same position.
  const hasToast = useStore(useOverlayStore(), ({ toast }) => toast !== null);
  if (hasToast) {
    return null;
  }
  return (
    <FadeInView offsetY={12} style={POSITION_STYLE}>
      <View
        className="flex-row items-center gap-3 rounded-card border border-border bg-surface py-2.5 pl-4 pr-2"
        style={SHADOWS.floating}
      >
        <Icon icon={Pointer} tone="accent" size={22} />
        <View className="flex-1">
          <Text variant="label" maxFontSizeMultiplier={1.4}>
            Drag on the grid to paint
          </Text>
          <Text variant="caption" tone="textMuted" maxFontSizeMultiplier={1.4}>
            Swipe the times to scroll. Hold a block to move it.
          </Text>
        </View>
        <Button
          label="Got it"
          variant="link"
          size="pill"
          onPress={() => settings.setState({ hasSeenPaintHint: true })}
        />
      </View>
    </FadeInView>
  );
}
