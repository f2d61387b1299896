/** Beyond the distance that activates a drag, and below the one that activates scrolling. */
const SAMPLE_DISTANCE = 12;

/**
 * In a browser, react-native-gesture-handler drops the move on which a pointer leaves its view, so a
 * fast drag from a small handle would not start. This inserts one short move before that one.
 */
export function installPointerSampling(): void {
  let downEvent: PointerEvent | null = null;

  function insertSample({ pointerId, pointerType, buttons, x, y }: PointerEvent): void {
    if (downEvent?.pointerId !== pointerId || buttons === 0) {
      return;
    }
    const { target, x: startX, y: startY } = downEvent;
    const fraction = SAMPLE_DISTANCE / Math.hypot(x - startX, y - startY);
    if (fraction < 1) {
      downEvent = null;
      const clientX = startX + (x - startX) * fraction;
      const clientY = startY + (y - startY) * fraction;
      const options = { pointerId, pointerType, buttons, clientX, clientY, bubbles: true };
      target?.dispatchEvent(new PointerEvent('pointermove', options));
    }
  }

  window.addEventListener('pointerdown', (event) => (downEvent = event), { capture: true });
  window.addEventListener('pointermove', insertSample, { capture: true });
}
