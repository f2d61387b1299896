import { delay } from 'es-toolkit';
import { createContext, type ReactElement, type ReactNode, useState } from 'react';
import { type LayoutRectangle, Platform } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import { getErrorMessage } from '../i18n/getErrorMessage';
import { useRequiredContext } from './useRequiredContext';

const IOS_DISMISSAL_DURATION_MS = 600;

export interface SnackbarRequest {
  message: string;
  action?: { label: string; onPress: () => void };
  /** Called when the snackbar times out or is replaced, and not when `action` is pressed. */
  onDismiss?: () => void;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface OverlayState {
  snackbar: SnackbarRequest | null;
  confirmation: (ConfirmationRequest & { onAnswer: (isConfirmed: boolean) => void }) | null;
  /** Mounted `OverlayHost`s, bottom to top. */
  hostIds: string[];
  /** Calls of `runSystemModal` that have not finished. */
  systemModalCount: number;
  /** Focused tab navigators: two while the focus moves from one to the other. */
  tabBarCount: number;
  /** The layout of the focused screen's floating button, which the snackbar must not cover. */
  floatingButton: LayoutRectangle | null;
}

export interface Overlays {
  store: StoreApi<OverlayState>;
  showSnackbar(request: SnackbarRequest): void;
  dismissSnackbar(): void;
  /** Shows a snackbar that describes `error` in the user's words. */
  showError(error: unknown): void;
  requestConfirmation(request: ConfirmationRequest): Promise<boolean>;
  /**
   * Runs a call that presents the system's photo picker, share sheet or sign-in browser. iOS drops
   * a sheet that opens meanwhile, so sheets that open or close by themselves wait for this.
   */
  runSystemModal<Result>(presentModal: () => Promise<Result>): Promise<Result>;
}

const OverlayContext = createContext<Overlays | null>(null);

export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [overlays] = useState(createOverlays);
  return <OverlayContext value={overlays}>{children}</OverlayContext>;
}

/** The returned object and its functions never change identity. */
export function useOverlays(): Overlays {
  return useRequiredContext(OverlayContext, 'OverlayContext');
}

function createOverlays(): Overlays {
  const store = createStore<OverlayState>(() => ({
    snackbar: null,
    confirmation: null,
    hostIds: [],
    systemModalCount: 0,
    tabBarCount: 0,
    floatingButton: null,
  }));

  function replaceSnackbar(snackbar: SnackbarRequest | null): void {
    const previousSnackbar = store.getState().snackbar;
    store.setState({ snackbar });
    previousSnackbar?.onDismiss?.();
  }

  function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
    store.getState().confirmation?.onAnswer(false);
    return new Promise((resolve) => {
      function handleAnswer(isConfirmed: boolean): void {
        store.setState({ confirmation: null });
        resolve(isConfirmed);
      }
      store.setState({ confirmation: { ...request, onAnswer: handleAnswer } });
    });
  }

  async function runSystemModal<Result>(presentModal: () => Promise<Result>): Promise<Result> {
    store.setState((state) => ({ systemModalCount: state.systemModalCount + 1 }));
    try {
      return await presentModal();
    } finally {
      // The call settles when the dismissal starts, and nothing reports its end.
      if (Platform.OS === 'ios') {
        await delay(IOS_DISMISSAL_DURATION_MS);
      }
      store.setState((state) => ({ systemModalCount: state.systemModalCount - 1 }));
    }
  }

  return {
    store,
    showSnackbar: replaceSnackbar,
    dismissSnackbar: () => replaceSnackbar(null),
    showError: (error) => replaceSnackbar({ message: getErrorMessage(error) }),
    requestConfirmation,
    runSystemModal,
  };
}
