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

export function installBrowserWorkarounds(): void {
  document.addEventListener('touchmove', preventScrollDuringDrag, { passive: false });
  window.addEventListener('pointerup', repairSheetOffset);
  window.addEventListener('touchend', repairSheetOffset);
  // A long press would open the browser's context menu.
  document.addEventListener('contextmenu', (event) => event.preventDefault());
}
