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

/**
 * The browser dispatches a click after a tap, to the element that is then under the finger. A tap that
 * paints a block would thereby open that block. The listener is on the touched element, which painting can
 * detach from the document before the touch ends.
 */
function preventClickAfterCellTap({ target }: TouchEvent) {
  if (target instanceof Element && target.closest('[data-testid="time-grid"]') && !target.closest('button')) {
    target.addEventListener('touchend', (event) => event.cancelable && event.preventDefault(), {
      once: true,
    });
  }
}

export function installBrowserWorkarounds(): void {
  document.addEventListener('touchstart', preventClickAfterCellTap);
  document.addEventListener('touchmove', preventScrollDuringDrag, { passive: false });
  window.addEventListener('pointerup', repairSheetOffset);
  window.addEventListener('touchend', repairSheetOffset);
  // A long press would open the browser's context menu.
  document.addEventListener('contextmenu', (event) => event.preventDefault());
}
