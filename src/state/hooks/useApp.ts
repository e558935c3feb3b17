import { useFocusEffect } from 'expo-router';
import { createContext, use, useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { ClockFace, Facts, Instant } from '../../types';
import type { App, AppState } from '../app';

export const AppContext = createContext<App | null>(null);

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('Screens render inside mount().');
  return app;
}

export function useAppState<T>(select: (state: AppState) => T): T {
  return useStore(useApp().store, useShallow(select));
}

export function useFacts<T>(select: (facts: Facts) => T): T {
  return useAppState(({ facts }) => select(facts));
}

/** The time, moving once a minute and with every change. */
export function useNow(): Instant {
  return useAppState(({ now }) => now);
}

/** The time, moving each second while the calling screen is in front. */
export function useSecond(): Instant {
  const { store } = useApp();
  useFocusEffect(
    useCallback(() => {
      const count = (by: number): void =>
        store.setState(({ countdowns }) => ({ countdowns: countdowns + by }));
      count(1);
      return () => count(-1);
    }, [store]),
  );
  return useAppState(({ second }) => second);
}

export function usePhoneFace(): ClockFace {
  return useAppState(({ phone }) => phone);
}

/** A place's zone, on the phone's 12 or 24-hour dial. */
export function useClockFace(timezone: string): ClockFace {
  const { uses24h } = usePhoneFace();
  return useMemo(() => ({ timezone, uses24h }), [timezone, uses24h]);
}
