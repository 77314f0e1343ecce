import { useEffect, useEffectEvent } from 'react';

export const FEEDBACK_DELAY_MS = 900;

/** Calls `onElapsed` once `isFeedbackVisible` has been true for `FEEDBACK_DELAY_MS`. */
export function useFeedbackDelay(isFeedbackVisible: boolean, onElapsed: () => void): void {
  const handleTimeout = useEffectEvent(onElapsed);
  useEffect(() => {
    if (!isFeedbackVisible) return undefined;
    const timer = setTimeout(() => handleTimeout(), FEEDBACK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isFeedbackVisible]);
}
