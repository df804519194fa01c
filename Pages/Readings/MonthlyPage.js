import { StyleSheet } from 'react-native';
import AppText from '../../Components/AppText';
import Panel from '../../Components/Panel';
import StackScreen from '../../Components/StackScreen';
import WeekGrid from '../../Components/WeekGrid';
import { dateParts } from '../../Engine/calendar/dates';
import { dayAndMonth, fullDate, monthName, weekdayName } from '../../Engine/calendar/dateWords';
import { bandOf } from '../../Engine/score/fortuneScore';
import { colors, space } from '../../styles/tokens';
import Headline from './Headline';
import PeriodHeader from './PeriodHeader';
import Sections from './Sections';
import { useSajuReading } from './useSajuReading';

const BAND_LOOKS = {
  bright: { background: colors.mint, ink: colors.navy },
  steady: { background: colors.row, ink: colors.text },
  slower: { background: colors.navy, ink: colors.text },
};

function describeDay({ date, total }, isEasiest) {
  const look = BAND_LOOKS[bandOf(total)];
  return {
    ...look,
    label: `${weekdayName(date)}, ${monthName(date)} ${dateParts(date).day}: ${total} of 100${isEasiest ? ', one of three easy days' : ''}`,
    content: (
      <AppText variant="caption" color={look.ink} tight>
        {total}
        {isEasiest && '★'}
      </AppText>
    ),
  };
}

export default function MonthlyPage({ navigation }) {
  const { reading, today, setDate } = useSajuReading('monthly');
  const { pillar, start, end, lastDate } = reading.period;

  return (
    <StackScreen title="Monthly">
      <PeriodHeader
        pillar={pillar}
        unit="month"
        firstDate={start.date}
        lastDate={lastDate}
        dates={`${dayAndMonth(start.date)} ${start.time} to\n${fullDate(end.date)} ${end.time}`}
        onStep={setDate}
      />
      <Headline reading={reading} unit="month" />
      <Panel slim>
        <WeekGrid
          days={reading.days}
          today={today}
          describe={(day) => describeDay(day, reading.easyDays.includes(day))}
          onPress={(date) => navigation.navigate('Daily', { date })}
        />
        <AppText variant="caption" centred style={styles.key}>
          Each date with its score: mint is bright, navy slower. ★ marks three easy days, when score
          and chart agree. Tap one to read it.
        </AppText>
      </Panel>
      <Sections sections={reading.sections} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({ key: { paddingHorizontal: space.md } });
