import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_TABLET_WIDTH = 700;
const MIN_TABLET_HEIGHT = 500;
const MIN_WIDE_TABLET_WIDTH = 1000;
const MAX_NARROW_WIDTH = 360;

export interface Layout {
  /** A permanent drawer and a side panel. False in a narrow split view and on a phone in landscape. */
  isTablet: boolean;
  /** The permanent drawer has room for full rows; otherwise it is a rail. */
  isWideTablet: boolean;
  /** A phone in landscape that has room for a header of one row. */
  isWidePhone: boolean;
  /** The smallest phones and split views. */
  isNarrow: boolean;
  /** The system text size is large enough that rows must stack. */
  hasLargeText: boolean;
}

export function useLayout(): Layout {
  // The window dimensions can miss a resize on iPad; the safe area frame does not.
  const { width, height } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  const isTablet = width >= MIN_TABLET_WIDTH && height >= MIN_TABLET_HEIGHT;
  const hasLargeText = fontScale >= 1.4;
  return {
    isTablet,
    isWideTablet: isTablet && width >= MIN_WIDE_TABLET_WIDTH,
    isWidePhone: !isTablet && width >= MIN_TABLET_WIDTH && !hasLargeText,
    isNarrow: width < MAX_NARROW_WIDTH,
    hasLargeText,
  };
}
