import type { Unsubscribe } from './subscription';

export interface ScheduledNotification {
  id: string;
  fireAtMs: number;
  title: string;
  body: string;
}

/** Local notifications. */
export interface Notifier {
  /** Replaces a notification with the same id, ignores a time in the past, and never rejects. */
  scheduleNotification(notification: ScheduledNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Cancels scheduled notifications and dismisses delivered ones. */
  cancelAllNotifications(): Promise<void>;
  hasPermission(): Promise<boolean>;
  /** Resolves false without a prompt when the user has already refused. */
  requestPermission(): Promise<boolean>;
  /** Reports each tapped notification, the one that launched the app included. */
  addResponseListener(listener: (id: string) => void): Unsubscribe;
}
