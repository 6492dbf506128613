import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

const SCROLL_THROTTLE_MS = 16;

interface ScrollEdge {
  /** For the header above the scroll view: a bottom border that shows while content is beneath it. */
  headerClassName: string;
  scrollProps: Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'>;
}

export function useScrollEdge(): ScrollEdge {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    headerClassName: `border-b ${isScrolled ? 'border-border' : 'border-transparent'}`,
    scrollProps: {
      scrollEventThrottle: SCROLL_THROTTLE_MS,
      onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > 0),
    },
  };
}
