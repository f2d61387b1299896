import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createElement } from 'react';

import { App } from '../App';
import { createServicesLoader } from '../src/services/appServices';
import { createPreviewServices, SIGN_IN_PATH } from './previewServices';
import { emulateFontScale } from './standIns/fontScale';
import { emulateNativeLayout } from './standIns/nativeLayout';
import { emulatePressCancellation } from './standIns/pressCancellation';
import { startInOneTab } from './startInOneTab';
import { installPointerSampling } from './standIns/pointerSampling';

if (window.location.pathname === SIGN_IN_PATH) {
  // This is the sign-in popup: it hands its URL to the window that opened it.
  maybeCompleteAuthSession();
} else {
  emulateNativeLayout();
  emulateFontScale();
  installPointerSampling();
  emulatePressCancellation();
  startInOneTab(() => {
    const loadServices = createServicesLoader(createPreviewServices());
    registerRootComponent(() => createElement(App, { loadServices }));
  });
}
