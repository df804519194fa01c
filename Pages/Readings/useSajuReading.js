import { useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useProfiles } from '../../Context/ProfilesContext';
import { useFortuneDate } from '../../Context/TodayContext';
import { deviceOffsetAt } from '../../Device/clock';
import { sajuReading } from '../../Engine/saju/readings/sajuReading';

/** The active profile's reading. It follows today until another date is asked for or stepped to. */
export function useSajuReading(kind) {
  const { profile } = useProfiles();
  const today = useFortuneDate();
  const [chosen, setChosen] = useState(useRoute().params?.date);
  const date = chosen ?? today;
  const reading = useMemo(
    () => sajuReading(kind, profile, date, deviceOffsetAt),
    [kind, profile, date],
  );
  return { reading, date, today, setDate: (next) => setChosen(next === today ? undefined : next) };
}
