import { TrueSheetOverlay } from '@lodev09/react-native-true-sheet';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { FadeInView } from '../components/FadeInView';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useApp } from '../hooks/useApp';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { useUndo } from '../hooks/useUndo';
import { SHADOWS } from '../theme/theme';
import { ThemeScope } from '../theme/ThemeScope';
import { useOverlayStore, type Toast } from './overlayStore';

const TOAST_DURATION_MS = 3000;
const LONG_TOAST_DURATION_MS = 6000;
const BOTTOM_GAP = 16;
const DOUBLE_TAP_TIMEOUT_MS = 400;

function hasButton(toast: Toast): boolean {
  return toast.undoEntry !== null || toast.action !== undefined;
}

function hasLongDuration(toast: Toast): boolean {
  return toast.isError || hasButton(toast);
}

function ToastContent({ toast, onPressButton }: { toast: Toast; onPressButton(): void }) {
  const undoLatestAction = useUndo();
  const canUndo = useStore(useApp().stores.undo, ({ entries }) => entries.at(-1) === toast.undoEntry);
  const store = useOverlayStore();
  const action = canUndo ? { label: 'Undo', onPress: undoLatestAction } : toast.action;

  function runToastAction() {
    onPressButton();
    store.setState({ toast: null });
    action?.onPress();
  }

  return (
    <View className="min-h-12 flex-row items-center gap-2 rounded-3xl bg-text px-5" style={SHADOWS.floating}>
      {toast.isError && <Icon icon={CircleAlert} tone="background" size={18} />}
      <Text role="alert" variant="label" weight="medium" tone="background" className="shrink py-3">
        {toast.message}
      </Text>
      {action && (
        <Pressable
          role="button"
          className="-mr-3 min-h-12 max-w-[50%] justify-center px-3 active:opacity-60"
          onPress={runToastAction}
        >
          <Text variant="label" weight="bold" tone="background">
            {action.label}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

export function ToastHost() {
  const store = useOverlayStore();
  const toast = useStore(store, (state) => state.toast);
  const paletteHeight = useStore(store, (state) => state.paletteHeight);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  const [isBlockingTaps, setIsBlockingTaps] = useState(false);

  useEffect(() => {
    if (!isBlockingTaps) {
      return undefined;
    }
    const timer = setTimeout(() => setIsBlockingTaps(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isBlockingTaps]);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = hasLongDuration(toast) ? LONG_TOAST_DURATION_MS : TOAST_DURATION_MS;
    const timer = setTimeout(() => store.setState({ toast: null }), durationMs);
    return () => clearTimeout(timer);
  }, [store, toast]);

  // A long toast would cover the controls of a sheet that opens beneath it.
  useEffect(
    () =>
      store.subscribe((state, previous) => {
        if (state.openSheetCount > previous.openSheetCount && state.toast && hasLongDuration(state.toast)) {
          store.setState({ toast: null });
        }
      }),
    [store],
  );

  if (!toast && !isBlockingTaps) {
    return null;
  }
  const bottom = Math.max(paletteHeight, insets.bottom + keyboardHeight) + BOTTOM_GAP;
  return (
    <TrueSheetOverlay>
      {toast && (
        <ThemeScope
          testID="toast"
          className="absolute max-w-[92%] self-center"
          // A toast without a button must not block painting beneath it.
          style={{ bottom, pointerEvents: hasButton(toast) ? 'auto' : 'none' }}
        >
          <FadeInView key={toast.message} offsetY={12}>
            <ToastContent toast={toast} onPressButton={() => setIsBlockingTaps(true)} />
          </FadeInView>
        </ThemeScope>
      )}
      {/* Receives the second tap of a double tap on the button, which would otherwise paint a plan. */}
      {isBlockingTaps && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          className="absolute inset-x-0 h-24"
          style={{ bottom, pointerEvents: 'auto' }}
        />
      )}
    </TrueSheetOverlay>
  );
}
