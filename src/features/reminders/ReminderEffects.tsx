import { useCallback, useEffect } from 'react';

import { useToast } from '../../components/toast/useToast';
import { findSummary } from '../../core/records/readRecords';
import { getReminderRecordId } from '../../core/schedule/reminders';
import { REFILL_NOTIFICATION_ID, scheduleReminders } from '../../core/schedule/scheduleReminders';
import { updateDeviceSettings } from '../../state/deviceSettingsSlice';
import {
  useAppDispatch,
  useAppSelector,
  useAppState,
  useBeforeProfileClose,
  useSession,
} from '../../state/hooks';
import { useAppNavigation } from '../../state/navigation';
import { setTappedNotificationId } from '../../state/sessionSlice';
import type { AppThunk } from '../../state/store';
import { useVaultRevision } from '../../state/vaultHooks';

/** Lets the screen that caused a change render first, and debounces consecutive changes. */
const SCHEDULING_DELAY_MS = 300;

/** Asks for permission once, when there is first something to be reminded of. */
function refreshNotifications(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { session, services }) => {
    if (!session) return;
    const notificationCount = await scheduleReminders(session);
    if (notificationCount === 0 || getState().deviceSettings.hasRequestedNotifications) return;
    if (getState().session.status.state !== 'open') return;
    const isGranted = await services.notifier.requestPermission();
    await dispatch(updateDeviceSettings({ hasRequestedNotifications: true }));
    // iOS drops what is scheduled without permission.
    if (isGranted) await scheduleReminders(session);
  };
}

function useReminderScheduling(): void {
  const dispatch = useAppDispatch();
  const revision = useVaultRevision(['record', 'profile']);
  // Returning to the app covers a change of time zone or of the permission.
  const appState = useAppState();
  // A failure leaves the previous schedule, and the next change or opening tries again.
  const refresh = useCallback(
    () => dispatch(refreshNotifications()).catch(() => undefined),
    [dispatch],
  );
  useBeforeProfileClose(refresh);

  useEffect(() => {
    // Timers pause in the background, so leaving the app schedules at once.
    if (appState === 'background') return void refresh();
    const timeout = setTimeout(() => void refresh(), SCHEDULING_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [refresh, revision, appState]);
}

function useTappedReminder(): void {
  const session = useSession();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { showToast } = useToast();
  const notificationId = useAppSelector((state) => state.session.tappedNotificationId);

  useEffect(() => {
    if (notificationId === null) return;
    dispatch(setTappedNotificationId(null));
    const summary = findSummary(session, getReminderRecordId(notificationId));
    if (summary) return navigation.navigate('RecordDetail', { recordId: summary.id });
    navigation.navigate('Tabs', { screen: 'Reminders' });
    if (notificationId === REFILL_NOTIFICATION_ID) return;
    showToast({ message: 'That reminder is for another profile, or its record was deleted.' });
  }, [notificationId, session, dispatch, navigation, showToast]);
}

export function ReminderEffects(): null {
  useReminderScheduling();
  useTappedReminder();
  return null;
}
