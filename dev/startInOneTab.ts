import { noop } from 'es-toolkit';

const LOCK_NAME = 'formfold.preview';
/** During a reload the previous page holds the lock for a moment. */
const NOTICE_DELAY_MS = 1_000;

/** SQLite in a browser serves one tab, so `startApp` waits until no other tab runs the preview. */
export function startInOneTab(startApp: () => void): void {
  const notice = document.createElement('p');
  notice.textContent = 'Formfold is open in another tab. Close that tab to continue here.';
  notice.style.cssText = 'margin: 48px 24px; font: 16px system-ui; text-align: center';
  const timer = setTimeout(() => document.body.prepend(notice), NOTICE_DELAY_MS);

  void navigator.locks.request(LOCK_NAME, () => {
    clearTimeout(timer);
    notice.remove();
    startApp();
    // The lock is held until the page closes.
    return new Promise(noop);
  });
}
