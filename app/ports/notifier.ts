import type { Unsubscribe } from './device';

export interface TimeOfDay {
  hour: number;
  minute: number;
}

/** The one daily notification. It is scheduled on the device, with no server and no push token. */
export interface Notifier {
  isAllowed(): Promise<boolean>;
  /** Shows the system's question, if the system will still ask it. */
  askPermission(): Promise<boolean>;
  /** Replaces what was scheduled before. The time is read in the device's present time zone. */
  scheduleDaily(time: TimeOfDay, message: { title: string; body: string }): Promise<void>;
  cancel(): Promise<void>;
  /** Tells when the notification is tapped, and at once if a tap launched the app. */
  onOpened(listener: () => void): Unsubscribe;
}
