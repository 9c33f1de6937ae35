import { useEffect, useState } from 'react';

import { MINUTE_MS } from '../core/durations';
import { toCalendarDate } from '../core/schedule/calendarDate';
import type { CalendarDate } from '../core/schedule/types';
import { useServices } from './hooks';

function useClockValue<Value>(convert: (timeMs: number) => Value, intervalMs: number): Value {
  const { clock, appLifecycle } = useServices();
  const [value, setValue] = useState(() => convert(clock.getTimeMs()));

  useEffect(() => {
    const startTimer = (): (() => void) =>
      clock.startTimer(refreshValue, intervalMs - (clock.getTimeMs() % intervalMs));
    let cancelTimer = startTimer();
    function refreshValue(): void {
      cancelTimer();
      setValue(convert(clock.getTimeMs()));
      cancelTimer = startTimer();
    }
    const removeListener = appLifecycle.addAppStateListener(refreshValue);
    return () => {
      cancelTimer();
      removeListener();
    };
  }, [clock, appLifecycle, convert, intervalMs]);
  return value;
}

/** The time, refreshed at each multiple of `intervalMs` and when the app returns. */
export function useNow(intervalMs = MINUTE_MS): number {
  return useClockValue(Number, intervalMs);
}

export function useToday(): CalendarDate {
  return useClockValue(toCalendarDate, MINUTE_MS);
}
