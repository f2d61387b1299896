import { AppRegistry } from 'react-native';

import type { SystemStore } from './systemStore';
import { SystemUi } from './SystemUi';

/** Renders the system UI in its own row above the app, so that it covers none of its controls. */
export function mountSystemUi(store: SystemStore): void {
  const style = document.createElement('style');
  style.textContent = 'body { display: flex; flex-direction: column } #root { min-height: 0 }';
  const rootTag = document.createElement('div');
  document.body.prepend(style, rootTag);
  AppRegistry.registerComponent('SystemUi', () => SystemUi);
  AppRegistry.runApplication('SystemUi', { rootTag, initialProps: { store } });

  store.subscribe(({ openScreen }, previousState) => {
    if (openScreen !== previousState.openScreen) {
      setPageHidden(openScreen !== null);
    }
  });
}

/** `AppState` follows the page's visibility, so this moves the app to the background and back. */
function setPageHidden(isHidden: boolean): void {
  if (isHidden) {
    Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  } else {
    Reflect.deleteProperty(document, 'visibilityState');
  }
  document.dispatchEvent(new Event('visibilitychange'));
}
