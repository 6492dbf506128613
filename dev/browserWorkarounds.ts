/**
 * A block allows vertical panning, so that a swipe over it scrolls. Once a long press has lifted it,
 * the browser must not start that scroll, which would cancel the drag.
 */
function preventScrollDuringDrag(event: TouchEvent) {
  if (event.cancelable && document.querySelector('[data-testid="drag-preview"]')) {
    event.preventDefault();
  }
}

/**
 * After a quick downward swipe, true-sheet's web implementation snaps to the detent at index -1. Its offset
 * is `NaNpx`, which shows the sheet at full height. A resize event makes it snap to its real detent.
 */
function repairSheetOffset() {
  if (document.querySelector('[data-vaul-drawer][style*="NaNpx"]')) {
    window.dispatchEvent(new Event('resize'));
  }
}

function isInTimeGrid(target: EventTarget | null): target is Element {
  return target instanceof Element && target.closest('[data-testid="time-grid"]') !== null;
}

/**
 * The browser dispatches a click after a tap, to the element that is then under the finger: the block that
 * the tap painted, or the sheet that it opened. The listener is on the touched element, which painting can
 * detach from the document before the touch ends.
 */
function preventClickAfterGridTap({ target }: TouchEvent) {
  if (isInTimeGrid(target)) {
    target.addEventListener('touchend', (event) => event.cancelable && event.preventDefault(), {
      once: true,
    });
  }
}

/** On a phone, a block's `onClick` receives no pointer input. A click by a keyboard has a `detail` of 0. */
function stopMouseClickOnGrid(event: MouseEvent) {
  if (event.detail > 0 && isInTimeGrid(event.target)) {
    event.stopPropagation();
  }
}

export function installBrowserWorkarounds(): void {
  document.addEventListener('touchstart', preventClickAfterGridTap);
  document.addEventListener('click', stopMouseClickOnGrid, { capture: true });
  document.addEventListener('touchmove', preventScrollDuringDrag, { passive: false });
  window.addEventListener('pointerup', repairSheetOffset);
  window.addEventListener('touchend', repairSheetOffset);
  // A long press would open the browser's context menu.
  document.addEventListener('contextmenu', (event) => event.preventDefault());
}
