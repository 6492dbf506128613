import { Dimensions } from 'react-native';

interface Fiber {
  memoizedProps?: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number };
  return?: Fiber;
  stateNode?: unknown;
}

/** react-native-web drops the scaling props, so they are read from the component that rendered `element`. */
function getMaxMultiplier(element: HTMLElement): number {
  const [, hostFiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) ?? [];
  for (
    let fiber = (hostFiber as Fiber | undefined)?.return;
    fiber && !(fiber.stateNode instanceof Element);
    fiber = fiber.return
  ) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier !== undefined) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

/** Scales text as the system's text size setting does on a phone. */
export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (dimension) => Object.assign(getDimensions(dimension), { fontScale });

  // An attribute marks a scaled element, so that the clone that a sheet measures is not scaled again.
  new MutationObserver(() => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] > span')];
    const updates = elements
      .filter((element) => !element.hasAttribute('data-font-scaled'))
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const multiplier = Math.min(
          fontScale,
          getMaxMultiplier(element.closest<HTMLElement>('[dir="auto"]')!),
        );
        return { element, multiplier, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });
    for (const { element, multiplier, fontSize, lineHeight } of updates) {
      element.setAttribute('data-font-scaled', '');
      if (multiplier !== 1) {
        element.style.fontSize = `${fontSize * multiplier}px`;
        element.style.lineHeight = Number.isNaN(lineHeight) ? '' : `${lineHeight * multiplier}px`;
      }
    }
  }).observe(document.body, { childList: true, subtree: true });
}
