import { createStore, type StoreApi } from 'zustand/vanilla';

import { addDays, getStartOfDate, toLocalDate } from '../domain/localDate';
import type { Services, Unsubscribe } from '../types/services';

export interface EnvironmentState {
  /** The time of the last refresh: at launch, on foreground and at local midnight. */
  now: Date;
  isOnline: boolean;
  isForeground: boolean;
  observeEnvironment: () => Unsubscribe;
}

export type EnvironmentStore = StoreApi<EnvironmentState>;

export function createEnvironmentStore({ clock, lifecycle, network }: Services): EnvironmentStore {
  return createStore<EnvironmentState>((set) => ({
    now: clock.getCurrentTime(),
    isOnline: true,
    isForeground: true,

    observeEnvironment() {
      let midnightTimer: ReturnType<typeof setTimeout> | undefined;

      function refreshTime(): void {
        const now = clock.getCurrentTime();
        const midnight = getStartOfDate(addDays(toLocalDate(now), 1));
        clearTimeout(midnightTimer);
        midnightTimer = setTimeout(refreshTime, midnight.getTime() - now.getTime());
        set({ now });
      }

      refreshTime();
      const unsubscribeFromNetwork = network.subscribe((isOnline) => set({ isOnline }));
      const unsubscribeFromLifecycle = lifecycle.subscribe((isForeground) => {
        if (isForeground) refreshTime();
        set({ isForeground });
      });
      return () => {
        clearTimeout(midnightTimer);
        unsubscribeFromNetwork();
        unsubscribeFromLifecycle();
      };
    },
  }));
}
