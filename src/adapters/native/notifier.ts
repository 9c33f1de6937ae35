import * as Notifications from 'expo-notifications';

import type { Clock } from '../../core/services/clock';
import type { Notifier, ScheduledNotification } from '../../core/services/notifier';
import type { Unsubscribe } from '../../core/services/subscription';

const CHANNEL_ID = 'reminders';

/** Idempotent, and has no effect on iOS. Android shows no permission prompt without a channel. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PRIVATE,
  });
}

async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: { title: notification.title, body: notification.body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: notification.fireAtMs,
      channelId: CHANNEL_ID,
    },
  });
}

/** On Android, `granted` stays true when the user disables the channel or all notifications. */
async function canShowReminders({
  status,
}: Notifications.NotificationPermissionsStatus): Promise<boolean> {
  if (status !== Notifications.PermissionStatus.GRANTED) return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

function addResponseListener(listener: (id: string) => void): Unsubscribe {
  let lastResponseKey: string | undefined;

  function reportResponse({ notification }: Notifications.NotificationResponse): void {
    // The response that launched the app can arrive as the stored response and as an event.
    const responseKey = `${notification.request.identifier} ${notification.date}`;
    Notifications.clearLastNotificationResponse();
    if (responseKey === lastResponseKey) return;
    lastResponseKey = responseKey;
    listener(notification.request.identifier);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(reportResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) reportResponse(launchResponse);
  return () => subscription.remove();
}

export function createNotifier(clock: Clock): Notifier {
  // Without a handler, a notification that fires in the foreground is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async scheduleNotification(notification) {
      if (notification.fireAtMs <= clock.getTimeMs()) return;
      // A refusal (no permission, too many alarms) must not fail the save that caused the call.
      await scheduleNotification(notification).catch(() => undefined);
    },
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async cancelAllNotifications() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    hasPermission: async () => canShowReminders(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      const permission = await Notifications.getPermissionsAsync();
      if (permission.granted || !permission.canAskAgain) return canShowReminders(permission);
      await createChannel();
      return canShowReminders(await Notifications.requestPermissionsAsync());
    },
    addResponseListener,
  };
}
