import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import ListPanel from '../../Components/ListPanel';
import ListRow from '../../Components/ListRow';
import Panel from '../../Components/Panel';
import Stepper from '../../Components/Stepper';
import TabScreen from '../../Components/TabScreen';
import UnreadableMonths from '../../Components/UnreadableMonths';
import UnsavedEntries from '../../Components/UnsavedEntries';
import WeekGrid from '../../Components/WeekGrid';
import { useDiaryMonths } from '../../Context/diary';
import { useProfiles } from '../../Context/ProfilesContext';
import { useToday } from '../../Context/TodayContext';
import { addDays, addMonths, datesOfMonth, FIRST_DATE, monthOf } from '../../Engine/calendar/dates';
import { monthAndYear, weekdayAndDate } from '../../Engine/calendar/dateWords';
import { MOOD_NAMES } from '../../Engine/diary/measures';
import { layout, space } from '../../styles/tokens';
import MoodDot from './MoodDot';

// Flying west over the date line can put an entry up to two days after today.
const TRAVEL_DAYS = 2;

export default function DiaryPage({ navigation }) {
  const { profile } = useProfiles();
  const today = useToday();
  const [chosenMonth, setChosenMonth] = useState(null);
  const month = chosenMonth ?? monthOf(today);
  const months = useDiaryMonths(profile.id, [month]) ?? [];
  const entries = new Map(months[0]?.records.map((entry) => [entry.date, entry]));

  const step = (by) => () => {
    const next = addMonths(month, by);
    setChosenMonth(next === monthOf(today) ? null : next);
  };
  const open = (date) => navigation.navigate('Entry', { profileId: profile.id, date });

  const describe = ({ date }) => {
    const mood = entries.get(date)?.mood;
    return {
      label: weekdayAndDate(date) + (mood ? `, mood ${mood} ${MOOD_NAMES[mood - 1]}` : ''),
      disabled: date > today && !mood,
      content: mood ? <MoodDot mood={mood} /> : <View style={styles.noDot} />,
    };
  };

  return (
    <TabScreen title="Diary">
      <UnsavedEntries />
      <Panel slim>
        <Stepper
          title={monthAndYear(month)}
          unit="month"
          onPrevious={month > monthOf(FIRST_DATE) ? step(-1) : undefined}
          onNext={month < monthOf(addDays(today, TRAVEL_DAYS)) ? step(1) : undefined}
        />
        <UnreadableMonths months={months} />
        <WeekGrid
          days={datesOfMonth(month).map((date) => ({ date }))}
          today={today}
          describe={describe}
          onPress={open}
        />
        <View style={styles.key}>
          {MOOD_NAMES.map((name, at) => (
            <View key={name} style={styles.keyItem}>
              <MoodDot mood={at + 1} size={16} />
              <AppText variant="caption">{name}</AppText>
            </View>
          ))}
        </View>
      </Panel>
      <ListPanel>
        <ListRow
          icon="pencil-outline"
          title="Today’s entry"
          detail="Or tap any day above"
          onPress={() => open(today)}
        />
        <ListRow
          icon="chart-line"
          title="Reports"
          detail="Fortune, mood, sleep and more"
          onPress={() => navigation.navigate('Reports')}
        />
      </ListPanel>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  noDot: { height: 20 },
  key: { ...layout.wrap, justifyContent: 'center', padding: space.xs },
  keyItem: { ...layout.row, gap: 2 },
});
