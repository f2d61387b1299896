export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface ResponseAlert {
  localId: string;
  title: string;
  body: string;
}

/** Local notifications. */
export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Prompts if the system still allows it. Resolves with whether permission is granted. */
  requestPermission(): Promise<boolean>;
  showAlert(alert: ResponseAlert): Promise<void>;
  dismissAlerts(): Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that removes `listener`. */
  addTapListener(listener: (localId: string) => void): () => void;
}

/** Text is formatted by the app, because the iOS layout runs where there is no i18n. */
export interface LiveCountContent {
  localId: string;
  /** The deep link that a tap opens. */
  url: string;
  title: string;
  /** "12,345". */
  totalText: string;
  /** "12k". */
  shortTotalText: string;
  /** "responses, as of 9:41". */
  caption: string;
  /** "+3 new", or empty. */
  newCountText: string;
  /** Replaces `newCountText` once the count is stale. */
  staleText: string;
  isStale: boolean;
  /** Epoch milliseconds. iOS marks the count stale at this time, while the app is suspended. */
  staleAt: number;
}

/** The response count on the lock screen and in the status island or chip. */
export interface LiveCount {
  /** Whether the app can poll in the background while a live count runs. */
  keepsAppRunning: boolean;
  /** Foreground only. Resolves with its id, or `null` if the system settings forbid it. */
  start(content: LiveCountContent): Promise<string | null>;
  /** `update` and `end` ignore an id that is no longer running. */
  update(liveCountId: string, content: LiveCountContent): Promise<void>;
  end(liveCountId: string): Promise<void>;
  listRunningIds(): Promise<string[]>;
}

export interface AlertDevice {
  notifications: Notifications;
  liveCount: LiveCount;
  /** Has the system run the background poll from time to time. */
  setBackgroundPollEnabled(isEnabled: boolean): Promise<void>;
  openSystemSettings(): Promise<void>;
}
