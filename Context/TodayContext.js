import { createContext, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { localDate, localMidnight } from '../Device/clock';
import { nearestCoveredDate } from '../Engine/calendar/dates';

// The clock or the time zone can change under a timer, so it never sleeps for long.
const LONGEST_WAIT_MS = 30000;

const TodayContext = createContext(null);

export function TodayProvider({ children }) {
  const [today, setToday] = useState(() => localDate());

  useEffect(() => {
    let timer;
    function follow() {
      clearTimeout(timer);
      setToday(localDate());
      timer = setTimeout(follow, Math.min(LONGEST_WAIT_MS, localMidnight(1) - Date.now()));
    }
    follow();
    const subscription = AppState.addEventListener('change', follow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);

  return <TodayContext value={today}>{children}</TodayContext>;
}

/** The local date, kept current across midnight and on return to the foreground. */
export const useToday = () => useContext(TodayContext);

/** Today, or the nearest date that the tables cover. */
export const useFortuneDate = () => nearestCoveredDate(useToday());
