import { useFormContext, useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import CheckRow from '../../Components/form/CheckRow';
import Field from '../../Components/form/Field';
import { ifReadable } from '../../Components/form/readable';
import TextField from '../../Components/form/TextField';
import Panel from '../../Components/Panel';
import Segments from '../../Components/Segments';
import { useToday } from '../../Context/TodayContext';
import { longDate } from '../../Engine/calendar/dateWords';
import { readBirthDate, readBirthTime } from '../../Engine/profile/typedBirth';

const CALENDARS = [
  { value: 'solar', label: 'Solar' },
  { value: 'lunar', label: 'Lunar' },
];
const TYPED_FIGURES = {
  autoCorrect: false,
  autoCapitalize: 'none',
  keyboardType: 'numbers-and-punctuation',
};

function dateHint(values, today) {
  const date = ifReadable(() => readBirthDate(values, today));
  if (values.calendar === 'solar')
    return date ? longDate(date.birthDate) : 'Year, month, day in the ordinary calendar.';
  return date
    ? `That is ${longDate(date.birthDate)}.`
    : 'Year, month, day in the Korean lunar calendar.';
}

/** Says the time back with am or pm, so that 7:20 meant for the evening is noticed. */
function timeHint(values) {
  const time = ifReadable(() => readBirthTime(values));
  if (!time) return 'Optional. The time on the clock where you were born.';
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'am' : 'pm'}`;
}

export default function BirthFields() {
  const today = useToday();
  const { control } = useFormContext();
  const values = useWatch({ control });
  const { isTimeUnknown } = values;

  return (
    <Panel title="When" icon="calendar-star">
      <Field name="calendar" as={Segments} options={CALENDARS} inPanel />
      <Field
        name="dateText"
        as={TextField}
        label="Birth date"
        placeholder="1992-06-18"
        hint={dateHint(values, today)}
        {...TYPED_FIGURES}
        // Android's only keypad with a hyphen. It has no colon, so the time keeps the full keyboard.
        {...(Platform.OS === 'android' && { keyboardType: 'numeric' })}
      />
      {values.calendar === 'lunar' && <Field name="leap" as={CheckRow} label="Leap month (윤달)" />}
      <Field
        name="timeText"
        as={TextField}
        label="Birth time"
        placeholder={isTimeUnknown ? 'Unknown' : '07:20'}
        hint={isTimeUnknown ? 'Your chart will have three pillars.' : timeHint(values)}
        readOnly={isTimeUnknown}
        {...(isTimeUnknown && { value: '' })}
        {...TYPED_FIGURES}
      />
      <Field name="isTimeUnknown" as={CheckRow} label="Time unknown" />
    </Panel>
  );
}
