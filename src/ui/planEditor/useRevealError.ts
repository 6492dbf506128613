import type { SheetHandle } from '../components/Sheet';
import { useApp } from '../hooks/useApp';

/** Returns the function that signals a refused form: a haptic, and a scroll to the end of `sheet` that has the error. */
export function useRevealError(sheet: SheetHandle): (position: 'top' | 'bottom') => void {
  const { device } = useApp().services;
  return (position) => {
    device.triggerHaptic('refusal');
    if (position === 'top') {
      sheet.scrollRef.current?.scrollTo({ y: 0 });
    } else {
      sheet.scrollRef.current?.scrollToEnd();
    }
  };
}
