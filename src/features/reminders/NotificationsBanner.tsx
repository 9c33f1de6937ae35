import BellOff from 'lucide-react-native/icons/bell-off';
import { useCallback, type ReactNode } from 'react';

import { Banner } from '../../components/Banner';
import { scheduleReminders } from '../../core/schedule/scheduleReminders';
import { useAppSelector, useAppState, useServices, useSession } from '../../state/hooks';
import { useQuery } from '../../state/useQuery';

export function NotificationsBanner(): ReactNode {
  const session = useSession();
  const { notifier, device } = useServices();
  const isActive = useAppState() === 'active';
  const hasRequested = useAppSelector((state) => state.deviceSettings.hasRequestedNotifications);
  const loadPermission = useCallback(() => notifier.hasPermission(), [notifier]);
  // The permission changes in the system's prompt or settings, both of which leave the app.
  const permission = useQuery(loadPermission, Number(isActive) + 2 * Number(hasRequested));
  if (permission.data !== false || !hasRequested) return null;

  async function enableNotifications(): Promise<void> {
    if (!(await notifier.requestPermission())) return device.openSystemSettings();
    permission.refetch();
    await scheduleReminders(session);
  }

  return (
    <Banner
      tone="warning"
      icon={BellOff}
      message="Notifications are off, so you won’t get alerts for these."
      action={{ label: 'Turn on', onPress: enableNotifications }}
    />
  );
}
