import type { Feature } from '../../state/feature';
import { HomeTimeline } from './HomeTimeline';
import { PaymentsScreen } from './PaymentsScreen';
import { ReminderEffects } from './ReminderEffects';
import { RemindersScreen } from './RemindersScreen';
import { ReminderTimesScreen } from './ReminderTimesScreen';
import { ScheduleCards } from './ScheduleCards';

declare module '../../state/navigation' {
  interface RouteParams {
    ReminderTimes: undefined;
    Payments: { recordId: string };
  }
}

export const remindersFeature: Feature = {
  tabs: { Reminders: RemindersScreen },
  screens: { ReminderTimes: ReminderTimesScreen, Payments: PaymentsScreen },
  slots: { SessionEffects: ReminderEffects, HomeTimeline, RecordCards: ScheduleCards },
};
