import { LayoutObserver } from './layoutObserver';

/** Makes the page lay out as a phone does: `onLayout` follows moves, and multiline inputs grow. */
export function emulateNativeLayout(): void {
  window.ResizeObserver = LayoutObserver;

  const style = document.createElement('style');
  style.textContent = 'textarea { field-sizing: content; }';
  document.head.append(style);
}
