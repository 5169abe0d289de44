import { useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../core/services';

const TICK_MS = 60_000;

/** The time of this render. Renders again each minute, and when the app wakes, since timers sleep with it. */
export function useNow(): Date {
  const { system } = useServices();
  const [, tick] = useReducer((ticks: number) => ticks + 1, 0);

  useEffect(() => {
    const timer = setInterval(tick, TICK_MS);
    const waking = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      waking.remove();
    };
  }, []);

  return system.now();
}
