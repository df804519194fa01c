import AppText from '../../Components/AppText';
import Deferred from '../../Components/Deferred';
import FactRow from '../../Components/FactRow';
import Panel from '../../Components/Panel';
import StackScreen from '../../Components/StackScreen';
import { useProfiles } from '../../Context/ProfilesContext';
import { dateFromParts } from '../../Engine/calendar/dates';
import { fullDate, offsetName } from '../../Engine/calendar/dateWords';
import { pillarName, termName } from '../../Engine/saju/names';
import { birthWorkings } from '../../Engine/saju/workings';
import { counted } from '../../Engine/text/phrases';
import TermFact from './TermFact';

function solarDetail({ longitude }, { solarTime, solar, shiftMin }) {
  if (longitude === null) return 'With no town from the list, the clock stands in for solar time.';
  if (solarTime === 'clock') return 'You chose the clock in place of solar time.';
  const place = `${Math.abs(longitude).toFixed(1)}° ${longitude < 0 ? 'west' : 'east'}`;
  const shift = `${counted(Math.abs(shiftMin), 'minute')} ${shiftMin < 0 ? 'behind' : 'ahead of'}`;
  return `${fullDate(solar.date)}. At ${place}, ${solarTime} solar time ran ${shift} the clock.`;
}

export default function WorkingsPage() {
  const { profile, chart } = useProfiles();
  const { birthDate, birthTime, lunarBirthday, birthPlace } = profile;
  const { year, month, day, hour } = chart.pillars;
  const workings = birthWorkings(profile);
  const term = (side, { key, date, time }) => (
    <TermFact
      name={termName('solarTerm', key)}
      value={time}
      detail={`${fullDate(date)}: the solar term ${side} your birth.`}
    />
  );

  return (
    <StackScreen title="How it was worked out">
      <Panel title="The moment" icon="clock-outline">
        <FactRow name="Clock time" value={birthTime ?? 'Unknown'}>
          {fullDate(birthDate)}
          {lunarBirthday &&
            ` (lunar ${dateFromParts(lunarBirthday)}${lunarBirthday.leap ? ', leap month' : ''})`}
          {birthPlace && `, in ${birthPlace}`}.
        </FactRow>
        <FactRow name="Offset" value={offsetName(profile.utcOffsetMin)}>
          How that clock stood to world time, summer time included.
        </FactRow>
        {hour && (
          <TermFact
            name="Solar time"
            value={workings.solar.time}
            detail={solarDetail(profile, workings)}
          />
        )}
      </Panel>
      <Panel title="Year and month" icon="calendar-star">
        <AppText>
          A Saju month begins at a solar term, and the year at the Start of Spring. Your birth
          {hour ? '' : ', taken as noon,'} falls between these two, shown by the birthplace’s clock.
        </AppText>
        {term('before', workings.termBefore)}
        {term('after', workings.termAfter)}
        <TermFact name="Year pillar" value={pillarName(year)} terms={[['concept', 'saju']]} />
        <TermFact name="Month pillar" value={pillarName(month)} />
      </Panel>
      <Deferred>
        <Panel title="Day and hour" icon="white-balance-sunny">
          <TermFact
            name="Day pillar"
            value={pillarName(day)}
            detail={
              hour
                ? `Days run in an unbroken count of sixty, and turn at ${profile.dayStart === '00:00' ? 'midnight, in the middle of' : '23:00, with'} the Rat hour.`
                : 'With no time, this is the pillar of the calendar date. A birth close to midnight could belong to the day before or after.'
            }
          />
          <TermFact
            name="Hour pillar"
            value={hour ? pillarName(hour) : '—'}
            detail={
              hour
                ? `${workings.solar.time} falls in the two hours of ${hour.branch.hanja}.`
                : 'Left out, and nothing in your readings rests on it.'
            }
          />
        </Panel>
        {workings.closeCalls.length > 0 && (
          <Panel title="A close call" icon="scale-balance">
            {workings.closeCalls.map(({ text }) => (
              <AppText key={text}>{text}</AppText>
            ))}
          </Panel>
        )}
      </Deferred>
    </StackScreen>
  );
}
