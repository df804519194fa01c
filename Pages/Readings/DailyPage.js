import ScoreSummary from '../../Components/ScoreSummary';
import StackScreen from '../../Components/StackScreen';
import { longDate } from '../../Engine/calendar/dateWords';
import DayGuide from './DayGuide';
import PeriodHeader from './PeriodHeader';
import Sections from './Sections';
import { useSajuReading } from './useSajuReading';

export default function DailyPage() {
  const { reading, date, today, setDate } = useSajuReading('daily');
  return (
    <StackScreen title="Daily">
      <PeriodHeader
        pillar={reading.pillar}
        unit="day"
        firstDate={date}
        lastDate={date}
        dates={longDate(date) + (date === today ? ' · today' : '')}
        onStep={setDate}
      />
      <ScoreSummary score={reading.score} headline={reading.headline} />
      <Sections sections={reading.sections}>
        <DayGuide reading={reading} />
      </Sections>
    </StackScreen>
  );
}
