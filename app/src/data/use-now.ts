import { getPlainDate, MINUTE_MS } from '@forum/core/time/plain-date';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '@/device/device-context';

/** Returns the device's time in milliseconds, refreshed every `intervalMs` and on return to the foreground. */
export function useNow(intervalMs = MINUTE_MS): number {
  const { clock } = useDevice();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const refreshNow = (): void => setNow(clock.now());
    const interval = setInterval(refreshNow, intervalMs);
    const subscription = AppState.addEventListener('change', refreshNow);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [clock, intervalMs]);

  return now;
}

/** Returns the IANA time zone of the device. */
export function useTimeZone(): string {
  return useDevice().localization.getTimeZone();
}

/** Returns the member's local plain date. */
export function useToday(): string {
  return getPlainDate(useNow(), useTimeZone());
}
