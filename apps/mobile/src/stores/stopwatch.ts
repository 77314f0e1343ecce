import type { Clock } from '../types/services';

interface Stopwatch {
  resetTime(): void;
  setRunning(isRunning: boolean): void;
  getElapsedSeconds(): number;
}

export function createStopwatch(clock: Clock): Stopwatch {
  let isCurrentlyRunning = true;
  let accumulatedMs = 0;
  let lastUpdateMs = clock.getCurrentTime().getTime();

  function accumulateTime(): void {
    const nowMs = clock.getCurrentTime().getTime();
    if (isCurrentlyRunning) accumulatedMs += nowMs - lastUpdateMs;
    lastUpdateMs = nowMs;
  }

  return {
    resetTime() {
      accumulateTime();
      accumulatedMs = 0;
    },
    setRunning(isRunning) {
      accumulateTime();
      isCurrentlyRunning = isRunning;
    },
    getElapsedSeconds() {
      accumulateTime();
      return accumulatedMs / 1000;
    },
  };
}
