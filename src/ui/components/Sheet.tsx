import { TrueSheet } from '@lodev09/react-native-true-sheet';
import { useEffect, useLayoutEffect, useMemo, useRef, type ReactNode, type RefObject } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useScrollEdge } from '../hooks/useScrollEdge';
import { useOverlayStore } from '../overlays/overlayStore';
import { useDialog } from '../overlays/useDialog';
import { getRaisedBackground, useTheme } from '../theme/theme';
import { ThemeScope } from '../theme/ThemeScope';

export interface SheetHandle {
  ref: RefObject<TrueSheet | null>;
  scrollRef: RefObject<ScrollView | null>;
  /** Dismisses the sheet, then calls `onClose`. Calls during the dismissal return the same promise. */
  close(): Promise<void>;
  handleDismiss(): void;
}

function warnDismissFailed(error: unknown) {
  console.warn('TrueSheet.dismiss failed', error);
}

/** `onClose` is called once, after the sheet has left the screen. It must unmount the sheet. */
export function useSheet(onClose: () => void): SheetHandle {
  const ref = useRef<TrueSheet>(null);
  const scrollRef = useRef<ScrollView>(null);
  const isClosed = useRef(false);
  const dismissal = useRef<Promise<void> | null>(null);

  // iOS keeps a sheet on screen, frozen, if it is unmounted while open, as after a render error.
  useLayoutEffect(
    () => () => {
      if (!isClosed.current && !dismissal.current) {
        ref.current?.dismiss().catch(warnDismissFailed);
      }
    },
    [],
  );

  function handleDismiss() {
    if (!isClosed.current) {
      isClosed.current = true;
      onClose();
    }
  }

  async function dismissSheet() {
    Keyboard.dismiss();
    await ref.current?.dismiss().catch(warnDismissFailed);
    handleDismiss();
  }

  function close() {
    // A second native dismiss resolves at once, which would unmount the sheet during its animation.
    dismissal.current ??= dismissSheet();
    return dismissal.current;
  }

  return { ref, scrollRef, close, handleDismiss };
}

function useSheetCounter(counter: 'openSheetCount' | 'dirtySheetCount', isCounted: boolean) {
  const store = useOverlayStore();
  useEffect(() => {
    if (!isCounted) {
      return undefined;
    }
    store.setState((state) => ({ [counter]: state[counter] + 1 }));
    return () => store.setState((state) => ({ [counter]: state[counter] - 1 }));
  }, [store, counter, isCounted]);
}

type SheetSize = 'auto' | 'large';

const LARGE_HEIGHT_FRACTION = 0.92;
/** Fits the tallest form. An upright tablet would otherwise show a sheet that is half empty. */
const MAX_LARGE_HEIGHT = 880;

function useDetents(size: SheetSize) {
  const { height } = useSafeAreaFrame();
  return useMemo(
    () => [size === 'auto' ? size : Math.min(LARGE_HEIGHT_FRACTION, MAX_LARGE_HEIGHT / height)],
    [size, height],
  );
}

const MAX_WIDTH = 560;
/** Without it, native content keeps the full height of the sheet below the header, and its end is unreachable. */
const CONTENT_STYLE = { flexGrow: 1, flexShrink: 1 };
const GESTURE_ROOT_STYLE = { flexGrow: 1 };

interface SheetProps {
  sheet: SheetHandle;
  /** Announced when the sheet opens. */
  label: string;
  size?: SheetSize;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** A swipe or Android Back asks before it discards the input. */
  isDirty?: boolean;
  /** A swipe or Android Back is ignored. */
  isBusy?: boolean;
  children: ReactNode;
}

/** A native sheet that is presented on mount. Render a stacked sheet as its sibling, not as its child. */
export function Sheet({
  sheet,
  label,
  size = 'large',
  header,
  isDirty = false,
  isBusy = false,
  children,
}: SheetProps) {
  const theme = useTheme();
  const backgroundColor = getRaisedBackground(theme);
  const detents = useDetents(size);
  const { headerClassName, scrollProps } = useScrollEdge();
  const showDialog = useDialog();

  useSheetCounter('openSheetCount', true);
  useSheetCounter('dirtySheetCount', isDirty || isBusy);

  async function confirmDiscard() {
    const shouldDiscard = await showDialog({
      title: 'Discard your changes?',
      options: [{ value: true, label: 'Discard changes', isDestructive: true }],
      cancelLabel: 'Keep editing',
    });
    if (shouldDiscard) {
      await sheet.close();
    }
  }

  return (
    <TrueSheet
      ref={sheet.ref}
      scrollableRef={sheet.scrollRef}
      detents={detents}
      initialDetentIndex={0}
      style={CONTENT_STYLE}
      cornerRadius={28}
      maxContentWidth={MAX_WIDTH}
      backgroundColor={backgroundColor}
      backgroundStyle={{ backgroundColor }}
      grabberOptions={{ color: theme.colors.border, adaptive: false }}
      accessibilityOptions={{ paneTitle: label }}
      dismissible={!isDirty && !isBusy}
      header={<ThemeScope className={header ? `pt-4 ${headerClassName}` : 'pt-6'}>{header}</ThemeScope>}
      onDismissAttempt={() => !isBusy && confirmDiscard()}
      onDidDismiss={sheet.handleDismiss}
    >
      <ScrollView
        ref={sheet.scrollRef}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        nestedScrollEnabled
        {...scrollProps}
      >
        {/* Android presents a sheet outside the app's gesture root. */}
        <GestureHandlerRootView style={GESTURE_ROOT_STYLE}>
          <ThemeScope>
            <View className="gap-3 px-4 pb-5 pt-1">{children}</View>
          </ThemeScope>
        </GestureHandlerRootView>
      </ScrollView>
    </TrueSheet>
  );
}
