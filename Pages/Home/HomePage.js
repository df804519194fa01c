import { useMemo } from 'react';
import ScoreSummary from '../../Components/ScoreSummary';
import TabScreen from '../../Components/TabScreen';
import TablesEnd from '../../Components/TablesEnd';
import { useProfiles } from '../../Context/ProfilesContext';
import { useFortuneDate } from '../../Context/TodayContext';
import { datesFrom, LAST_DATE } from '../../Engine/calendar/dates';
import { weekdayAndDate } from '../../Engine/calendar/dateWords';
import { dailyGlance } from '../../Engine/saju/readings/dailyGlance';
import { scorerFor } from '../../Engine/score/fortuneScore';
import WeekAhead from './WeekAhead';

export default function HomePage({ navigation }) {
  const { profile, chart } = useProfiles();
  const today = useFortuneDate();
  const glance = useMemo(() => dailyGlance(chart, profile, today), [chart, profile, today]);
  const week = datesFrom(today, 7)
    .filter((date) => date <= LAST_DATE)
    .map(scorerFor(profile, chart));

  return (
    <TabScreen title={weekdayAndDate(today)}>
      {week.length < 7 && <TablesEnd />}
      <ScoreSummary
        score={glance.score}
        headline={glance.headline}
        note={glance.scoreNote}
        onOpen={() => navigation.navigate('Daily')}
      />
      <WeekAhead scores={week} onOpen={(date) => navigation.navigate('Daily', { date })} />
    </TabScreen>
  );
}
