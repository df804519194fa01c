import StackScreen from '../../Components/StackScreen';
import { fullDate } from '../../Engine/calendar/dateWords';
import Headline from './Headline';
import PeriodHeader from './PeriodHeader';
import Sections from './Sections';
import { useSajuReading } from './useSajuReading';
import YearChart from './YearChart';

export default function YearlyPage({ navigation }) {
  const { reading, today, setDate } = useSajuReading('yearly');
  const { pillar, start, end, lastDate } = reading.period;

  return (
    <StackScreen title="Yearly">
      <PeriodHeader
        pillar={pillar}
        unit="year"
        firstDate={start.date}
        lastDate={lastDate}
        dates={`${fullDate(start.date)} to ${fullDate(end.date)}`}
        onStep={setDate}
      />
      <Headline reading={reading} unit="year" />
      <YearChart
        months={reading.months}
        today={today}
        onOpen={(date) => navigation.navigate('Monthly', { date })}
      />
      <Sections sections={reading.sections} />
    </StackScreen>
  );
}
