export type Unsubscribe = () => void;

export interface Clock {
  now(): Date;
}

/** Small settings. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  clear(): Promise<void>;
}

export interface Device {
  /** Tells when the app comes to the front or leaves it. */
  onForegroundChange(listener: (inForeground: boolean) => void): Unsubscribe;
  /** Opens this app's page in the system's settings. */
  openSettings(): Promise<void>;
  /** For what the system draws in the app, such as the keyboard and the pickers. */
  setSystemTheme(theme: 'system' | 'light' | 'dark'): void;
  haptic(kind: 'tap' | 'success'): void;
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
