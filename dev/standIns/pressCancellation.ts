const MAX_PRESS_DISTANCE = 10;

/** On a phone a swipe cancels the press. A browser sends a click after a mouse drag too. */
export function emulatePressCancellation(): void {
  let startPoint = { x: 0, y: 0 };
  window.addEventListener('pointerdown', ({ x, y }) => (startPoint = { x, y }), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      const distance = Math.hypot(event.x - startPoint.x, event.y - startPoint.y);
      if (event.pointerType === 'mouse' && distance > MAX_PRESS_DISTANCE) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}
