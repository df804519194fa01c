import { useEffect, useSyncExternalStore } from 'react';

let moments = 0;
const listeners = new Set();

function count(change) {
  moments += change;
  listeners.forEach((listener) => listener());
}

function subscribe(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Keeps ads away for as long as the calling component is mounted. */
export function useAdFreeMoment() {
  useEffect(() => {
    count(1);
    return () => count(-1);
  }, []);
}

export const useIsAdFreeMoment = () => useSyncExternalStore(subscribe, () => moments > 0);
