/**
 * A block allows vertical panning, so that a swipe over it scrolls. Once a long press has lifted it,
 * the browser must not start that scroll, which would cancel the drag.
 */
function preventScrollDuringDrag(event: TouchEvent) {
  if (event.cancelable && document.querySelector('[data-testid="drag-preview"]')) {
    event.preventDefault();
  }
}

export function installBrowserWorkarounds(): void {
  document.addEventListener('touchmove', preventScrollDuringDrag, { passive: false });
  // A long press would open the browser's context menu.
  document.addEventListener('contextmenu', (event) => event.preventDefault());
}
