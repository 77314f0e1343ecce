import { useCallback, useEffect, useRef, useState } from 'react';

export const TAP_GUARD_MS = 300;

export interface TapGuard {
  /** True for `TAP_GUARD_MS` after an accepted tap. */
  isActive: boolean;
  /** Runs `action` unless the guard is active. A rejected tap does not extend the guard. */
  runGuarded: (action: () => void) => void;
}

/** Keeps the second tap of a double tap off the control that replaces the first. */
export function useTapGuard(): TapGuard {
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [isActive, setIsActive] = useState(false);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  const runGuarded = useCallback((action: () => void) => {
    if (timerRef.current !== undefined) return;
    timerRef.current = setTimeout(() => {
      timerRef.current = undefined;
      setIsActive(false);
    }, TAP_GUARD_MS);
    setIsActive(true);
    action();
  }, []);

  return { isActive, runGuarded };
}
