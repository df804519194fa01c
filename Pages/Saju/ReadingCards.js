import { useNavigation } from '@react-navigation/native';
import ListPanel from '../../Components/ListPanel';
import ListRow from '../../Components/ListRow';
import { useProfiles } from '../../Context/ProfilesContext';
import { useFortuneDate } from '../../Context/TodayContext';
import { deviceOffsetAt } from '../../Device/clock';
import { dayNumber } from '../../Engine/calendar/dates';
import { dayAndMonth, fullDate } from '../../Engine/calendar/dateWords';
import { pillarOfDay } from '../../Engine/saju/cycle';
import { pillarAnimal } from '../../Engine/saju/names';
import { readerCalendar } from '../../Engine/saju/periods';
import { destinyHeadline } from '../../Engine/saju/readings/destiny';

const named = (pillar) => `${pillar.hanja} ${pillarAnimal(pillar)}`;
const until = ({ pillar, end }, spell) => `${named(pillar)}, until ${spell(end.date)}`;

export default function ReadingCards() {
  const navigation = useNavigation();
  const { chart } = useProfiles();
  const today = useFortuneDate();
  const calendar = readerCalendar(deviceOffsetAt);
  const cards = [
    ['Destiny', 'compass-rose', destinyHeadline(chart)],
    ['Yearly', 'calendar-star', until(calendar.yearOn(today), fullDate)],
    ['Monthly', 'calendar-month-outline', until(calendar.monthOn(today), dayAndMonth)],
    ['Daily', 'white-balance-sunny', `${named(pillarOfDay(dayNumber(today)))}, today`],
    ['Wealth', 'treasure-chest-outline', 'Earning, keeping and timing'],
  ];

  return (
    <ListPanel>
      {cards.map(([title, icon, detail]) => (
        <ListRow
          key={title}
          icon={icon}
          title={title}
          detail={detail}
          onPress={() => navigation.navigate(title)}
        />
      ))}
    </ListPanel>
  );
}
