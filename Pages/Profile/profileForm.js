// The profile form's values, their rules, and the way between them and a stored profile.
import { object } from 'yup';
import { ifReadable, readableBy, refuseIf } from '../../Components/form/readable';
import { dateFromParts } from '../../Engine/calendar/dates';
import { placeLabel, searchPlaces } from '../../Engine/places/places';
import { MAX_NAME_LENGTH } from '../../Engine/profile/choices';
import { birthOffsets, readBirthDate, readBirthTime } from '../../Engine/profile/typedBirth';
import { DAY_STARTS, SOLAR_TIMES } from '../../Engine/saju/pillars';
import { visibleLength } from '../../Engine/text/length';

const BLANK = {
  name: '',
  sex: null,
  calendar: 'solar',
  dateText: '',
  leap: false,
  timeText: '',
  isTimeUnknown: false,
  placeText: '',
  place: null,
  repeatedOffset: null,
  chosenOffset: null,
  bloodType: null,
  personalityType: null,
  solarTime: SOLAR_TIMES[0],
  dayStart: DAY_STARTS[0],
};

export const formPlace = (place) => ({
  label: placeLabel(place),
  latitude: place.latitude,
  longitude: place.longitude,
  zone: place.zone,
});

export function formValuesOf(profile) {
  if (!profile) return BLANK;
  const { birthDate, birthTime, lunarBirthday, birthPlace, latitude, longitude, zone } = profile;
  const place = zone ? { label: birthPlace, latitude, longitude, zone } : null;
  const offsets = (place && ifReadable(() => birthOffsets(place, birthDate, birthTime))) ?? [];
  const isAutomatic = offsets.includes(profile.utcOffsetMin);
  return {
    name: profile.name,
    sex: profile.sex,
    calendar: lunarBirthday ? 'lunar' : 'solar',
    dateText: lunarBirthday ? dateFromParts(lunarBirthday) : birthDate,
    leap: lunarBirthday?.leap ?? false,
    timeText: birthTime ?? '',
    isTimeUnknown: birthTime === null,
    placeText: birthPlace,
    place,
    repeatedOffset: isAutomatic && offsets.length > 1 ? profile.utcOffsetMin : null,
    chosenOffset: isAutomatic ? null : profile.utcOffsetMin,
    bloodType: profile.bloodType,
    personalityType: profile.personalityType,
    solarTime: profile.solarTime ?? BLANK.solarTime,
    dayStart: profile.dayStart ?? BLANK.dayStart,
  };
}

function readName({ name }) {
  const tidy = name.normalize('NFC').replace(/\s+/g, ' ').trim();
  if (!tidy.replace(/[\u200b-\u200f\u2060\u3164]/g, '').trim())
    throw new RangeError('Enter a name.');
  const length = visibleLength(tidy);
  if (length > MAX_NAME_LENGTH) {
    throw new RangeError(`A name has at most ${MAX_NAME_LENGTH} characters; this has ${length}.`);
  }
  return tidy;
}

/** The place's offsets at the birth; empty until the place, date and time can all be read. */
export function placeOffsets(values, today) {
  const date = ifReadable(() => readBirthDate(values, today));
  const time = ifReadable(() => readBirthTime(values));
  const isComplete = values.place && date && time !== undefined;
  return isComplete ? birthOffsets(values.place, date.birthDate, time) : [];
}

/** Of a place's offsets, the only one, or the one picked for a repeated hour. */
export const settledOffset = (offsets, { repeatedOffset }) =>
  offsets.length === 1 ? offsets[0] : offsets.find((one) => one === repeatedOffset);

const readOffset = (values, today) =>
  values.chosenOffset ?? settledOffset(placeOffsets(values, today), values);

function checkPlace({ placeText, place, chosenOffset }) {
  if (place) return;
  const { isAmbiguous, places } = searchPlaces(placeText);
  if (chosenOffset !== null) return;
  refuseIf(isAmbiguous, 'More than one place has this name. Choose yours from the list.');
  const step = places.length > 0 ? 'Choose a place from the list' : 'Type the nearest large city';
  refuseIf(placeText.trim(), `${step}, or choose a UTC offset below.`);
  throw new RangeError('Type the town of birth, or choose a UTC offset below.');
}

export const profileSchema = object({
  name: readableBy(readName),
  sex: readableBy(({ sex }) => refuseIf(!sex, 'Choose one: it sets the direction of your cycles.')),
  dateText: readableBy((values, { today }) => readBirthDate(values, today)),
  timeText: readableBy((values, { today }) => {
    readBirthTime(values);
    readOffset(values, today);
  }),
  placeText: readableBy(checkPlace),
  repeatedOffset: readableBy((values, { today }) => {
    const offsets = ifReadable(() => placeOffsets(values, today)) ?? [];
    const isOpen = offsets.length > 1 && readOffset(values, today) === undefined;
    refuseIf(isOpen, 'This clock time came twice that night. Choose the first or the second.');
  }),
});

/** The stored fields of values that have passed `profileSchema`. */
export function profileFieldsOf(values, today) {
  const { place, sex, bloodType, personalityType, solarTime, dayStart } = values;
  return {
    name: readName(values),
    ...readBirthDate(values, today),
    birthTime: readBirthTime(values),
    utcOffsetMin: readOffset(values, today),
    birthPlace: place?.label ?? values.placeText.trim(),
    latitude: place?.latitude ?? null,
    longitude: place?.longitude ?? null,
    zone: place?.zone ?? null,
    sex,
    bloodType,
    personalityType,
    solarTime,
    dayStart,
  };
}
