import {useEffect, useState} from 'react';
import {MINUTE_MS} from '../domain/timeUnits';
import {useAppSelector} from './useStore';

/** Returns the current time in milliseconds, renewed at each multiple of intervalMs and on foreground. */
export function useNow(intervalMs = MINUTE_MS): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const isInForeground = useAppSelector(state => state.connection.isInForeground);
  useEffect(() => {
    if (!isInForeground) {
      return;
    }
    const nextTickMs = nowMs - (nowMs % intervalMs) + intervalMs;
    const timer = setTimeout(
      () => setNowMs(Math.max(Date.now(), nextTickMs)),
      nextTickMs - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [nowMs, intervalMs, isInForeground]);
  return nowMs;
}
