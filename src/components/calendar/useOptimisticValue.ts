import {useRef, useState} from 'react';
import {showErrorToast} from '../../hooks';

/**
 * Shows a new value while save stores it, and storedValue again with a toast if that fails.
 * Saves run one after another, so the last tap wins.
 */
export function useOptimisticValue<Value>(
  storedValue: Value,
  save: (value: NonNullable<Value>) => Promise<unknown>,
): [Value, (value: NonNullable<Value>) => void] {
  const [pending, setPending] = useState<{value: Value}>();
  const lastSave = useRef<Promise<unknown>>(Promise.resolve());

  function setValue(value: NonNullable<Value>) {
    const change = {value};
    setPending(change);
    lastSave.current = lastSave.current
      .then(() => save(value))
      .catch(showErrorToast)
      .then(() => setPending(current => (current === change ? undefined : current)));
  }

  return [pending ? pending.value : storedValue, setValue];
}
