import type { Clock } from '../../src/core/services/clock';
import type { Notifier, ScheduledNotification } from '../../src/core/services/notifier';
import type { Unsubscribe } from '../../src/core/services/subscription';
import { FakePermission } from './FakePermission';
import { clearStore, type KeyValueStore } from './keyValueStore';
import { ListenerSet } from './ListenerSet';

export class FakeNotifier extends FakePermission implements Notifier {
  deliveredNotifications: ScheduledNotification[] = [];
  private readonly responseListeners = new ListenerSet<string>();
  private launchNotificationId: string | null = null;

  constructor(
    private readonly clock: Clock,
    private readonly store: KeyValueStore = new Map<string, string>(),
  ) {
    super();
  }

  async scheduleNotification(notification: ScheduledNotification): Promise<void> {
    if (notification.fireAtMs <= this.clock.getTimeMs()) return;
    this.store.set(notification.id, JSON.stringify(notification));
  }

  async cancelNotification(id: string): Promise<void> {
    this.store.delete(id);
  }

  async cancelAllNotifications(): Promise<void> {
    clearStore(this.store);
    this.deliveredNotifications = [];
  }

  addResponseListener(listener: (id: string) => void): Unsubscribe {
    if (this.launchNotificationId !== null) listener(this.launchNotificationId);
    this.launchNotificationId = null;
    return this.responseListeners.addListener(listener);
  }

  /** Earliest first. */
  getScheduledNotifications(): ScheduledNotification[] {
    return [...this.store.keys()]
      .map((id) => JSON.parse(this.store.get(id)!) as ScheduledNotification)
      .sort((a, b) => a.fireAtMs - b.fireAtMs);
  }

  /** Fires the notifications whose time has come, and returns those that the user would see. */
  fireDueNotifications(): ScheduledNotification[] {
    const dueNotifications = this.getScheduledNotifications().filter(
      ({ fireAtMs }) => fireAtMs <= this.clock.getTimeMs(),
    );
    for (const { id } of dueNotifications) this.store.delete(id);
    if (this.status !== 'granted') return [];
    this.deliveredNotifications.push(...dueNotifications);
    return dueNotifications;
  }

  /** Without a listener, simulates a tap that launches the app. */
  tapNotification(id: string): void {
    this.deliveredNotifications = this.deliveredNotifications.filter((item) => item.id !== id);
    if (this.responseListeners.size === 0) this.launchNotificationId = id;
    else this.responseListeners.emitEvent(id);
  }
}
