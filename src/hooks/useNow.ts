import {useEffect, useState} from 'react';
import {MINUTE_MS} from '../domain/timeUnits';
import {useAppSelector} from './useStore';

/** Returns the current time in milliseconds, renewed at each multiple of intervalMs and on foreground. */
export function useNow(intervalMs = MINUTE_MS): number {
  const [now, setNow] = useState(Date.now);
  const isInForeground = useAppSelector(state => state.connection.isInForeground);
  useEffect(() => {
    if (!isInForeground) {
      return;
    }
    const nextTick = now - (now % intervalMs) + intervalMs;
    const timer = setTimeout(() => setNow(Math.max(Date.now(), nextTick)), nextTick - Date.now());
    return () => clearTimeout(timer);
  }, [now, intervalMs, isInForeground]);
  return now;
}
