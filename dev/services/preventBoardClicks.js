// Gesture Handler sets touch-action on the view that it listens to.
const BOARD_SELECTOR = '[data-testid="photo-frame"] [style*="touch-action"]';

/**
 * A browser follows a tap with a click, which a phone does not. After a tap on
 * the camera's board, that click would land on the sheet that the tap opened.
 */
export function preventBoardClicks() {
  document.addEventListener('touchend', event => {
    if (event.cancelable && event.target.closest(BOARD_SELECTOR)) {
      event.preventDefault();
    }
  });
}
