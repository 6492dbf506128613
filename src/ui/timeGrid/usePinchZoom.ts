import { useLayoutEffect, useRef, useState } from 'react';
import { PixelRatio } from 'react-native';

import { clamp } from '../../domain/dragRanges';
import { getHourHeight, MAX_HOUR_HEIGHT, MIN_HOUR_HEIGHT } from '../../domain/settings';
import { useApp, useSetting } from '../hooks/useApp';
import type { GridScroll } from './useGridScroll';

interface PinchAnchor {
  startHeight: number;
  /** The focal point's distance from the top of the viewport, in points, and from the top of the grid, in hours. */
  focalY: number;
  focalHours: number;
}

export interface PinchZoom {
  /** A whole number of pixels, in points. */
  hourHeight: number;
  /** Scrolling is disabled while this is true; on Android it would otherwise cancel a vertical pinch. */
  hasTwoFingers: boolean;
  setHasTwoFingers(hasTwoFingers: boolean): void;
  start(focalY: number): void;
  update(pinchScale: number): void;
  end(): void;
}

/** Changes the hour height around the pinch's focal point, and stores it when the pinch ends. */
export function usePinchZoom(scroll: GridScroll, gridTop: number): PinchZoom {
  const { settings } = useApp().stores;
  const storedHeight = getHourHeight({ hourHeight: useSetting('hourHeight'), snap: useSetting('snap') });
  const [pinchedHeight, setPinchedHeight] = useState<number | null>(null);
  const [hasTwoFingers, setHasTwoFingers] = useState(false);
  const pinch = useRef<(PinchAnchor & { latestHeight: number }) | null>(null);

  const hourHeight = PixelRatio.roundToNearestPixel(pinchedHeight ?? storedHeight);

  useLayoutEffect(() => {
    if (pinch.current) {
      const { focalHours, focalY } = pinch.current;
      scroll.ref.current?.scrollTo({
        y: Math.max(gridTop + focalHours * hourHeight - focalY, 0),
        animated: false,
      });
    }
  }, [scroll, gridTop, hourHeight]);

  return {
    hourHeight,
    hasTwoFingers,
    setHasTwoFingers,
    start(focalY) {
      const startHeight = getHourHeight(settings.getState());
      const focalHours = (scroll.state.get().offsetY + focalY - gridTop) / hourHeight;
      pinch.current = { startHeight, focalY, focalHours, latestHeight: startHeight };
    },
    update(pinchScale) {
      if (pinch.current) {
        pinch.current.latestHeight = clamp(
          Math.round(pinch.current.startHeight * pinchScale),
          MIN_HOUR_HEIGHT,
          MAX_HOUR_HEIGHT,
        );
        setPinchedHeight(pinch.current.latestHeight);
      }
    },
    end() {
      if (pinch.current) {
        settings.setState({ hourHeight: pinch.current.latestHeight });
        pinch.current = null;
        setPinchedHeight(null);
      }
    },
  };
}
