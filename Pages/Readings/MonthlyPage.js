import AppText from '../../Components/AppText';
import Panel from '../../Components/Panel';
import StackScreen from '../../Components/StackScreen';
import WeekGrid from '../../Components/WeekGrid';
import { dateParts } from '../../Engine/calendar/dates';
import { dayAndMonth, fullDate, monthName, weekdayName } from '../../Engine/calendar/dateWords';
import { bandOf } from '../../Engine/score/fortuneScore';
import { colors } from '../../styles/tokens';
import Headline from './Headline';
import PeriodHeader from './PeriodHeader';
import Sections from './Sections';
import { useSajuReading } from './useSajuReading';

const BAND_LOOKS = {
  bright: { background: colors.mint, ink: colors.navy },
  steady: { background: colors.row, ink: colors.text },
  slower: { background: colors.navy, ink: colors.text },
};

function describeDay({ date, total }) {
  const look = BAND_LOOKS[bandOf(total)];
  return {
    ...look,
    label: `${weekdayName(date)}, ${monthName(date)} ${dateParts(date).day}: ${total} of 100`,
    content: (
      <AppText variant="caption" color={look.ink} tight>
        {total}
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
          describe={describeDay}
          onPress={(date) => navigation.navigate('Daily', { date })}
        />
        <AppText variant="caption" centred>
          Each date with its score. Tap one to read it.
        </AppText>
      </Panel>
      <Sections sections={reading.sections} />
    </StackScreen>
  );
}
