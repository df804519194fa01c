import table from '../../Content/tables/places.json';
import { findPlaces, offsetsAt, searchPlaces } from '../../Engine';
import { nearbySpellings, placeLabel } from '../../Engine/places/places';
import { birthOffsets } from '../../Engine/profile/typedBirth';
import birthplaces from '../fixtures/birthplaces.json';
import { isoAt, seededRandom } from '../support/births';

test.each(birthplaces)('$typed on $date at $time is $offsets', ({ typed, date, time, offsets }) => {
  expect(offsetsAt(findPlaces(typed)[0].zone, date, time)).toEqual(offsets.map(Math.round));
});

test('offsets since 1975 agree with Intl', () => {
  const random = seededRandom(4);
  const zones = [
    'Asia/Seoul',
    'America/New_York',
    'Europe/London',
    'Australia/Lord_Howe',
    'Pacific/Apia',
    'Asia/Kolkata',
  ];
  for (const timeZone of zones) {
    const format = new Intl.DateTimeFormat('sv', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    for (let run = 0; run < 200; run++) {
      const instant = Date.UTC(1975, 0, 1) + Math.floor(random() * 26e6) * 60000;
      const [date, time] = format.format(instant).split(' ');
      const instants = offsetsAt(timeZone, date, time).map((offset) =>
        isoAt(Date.parse(`${date}T${time}Z`) - offset * 60000),
      );
      expect(instants).toContain(isoAt(instant));
    }
  }
});

test('every place has a zone with offsets', () => {
  expect(table.rows.length).toBeGreaterThan(10000);
  expect(table.zones.filter((zone) => offsetsAt(zone, '2000-06-15', '12:00').length !== 1)).toEqual(
    [],
  );
});

test.each([
  [
    'Seoul, South Korea',
    [
      'SEOUL',
      ' se oul ',
      '서울특별시',
      '서울'.normalize('NFD'),
      'Seoul, Korea',
      'seoul south korea',
      '대한민국 서울',
      '서울시 강남구',
    ],
  ],
  ['Busan, South Korea', ['Pusan', '부산', '부산광역시']],
  ['Suwon, Gyeonggi-do, South Korea', ['경기도 수원시', 'Suwon-si']],
  ['Yongin, Gyeonggi-do, South Korea', ['용인']],
  ['Gwangju, Gyeonggi-do, South Korea', ['경기 광주']],
  ['Gwangju, South Korea', ['광주', 'Kwangju']],
  [
    'Los Angeles, California, United States',
    ['Los Angeles, CA', 'losangeles', 'LA', 'los angeles california usa', '로스앤젤레스'],
  ],
  ['New York City, New York, United States', ['New York', 'NYC', 'New York, NY', '뉴욕']],
  ['São Paulo, Brazil', ['sao paulo', 'SÃO PAULO']],
  ['Mumbai, Maharashtra, India', ['Bombay']],
  ['London, Ontario, Canada', ['London, ON', 'London (Canada)']],
  ['London, England, United Kingdom', ['London', 'London UK']],
  ['Portland, Maine, United States', ['Portland, Maine', 'portland me']],
  ['St. Louis, Missouri, United States', ['Saint Louis, MO', 'st louis usa']],
])('%s is found however it is typed', (label, spellings) => {
  const found = spellings.map((typed) =>
    placeLabel(searchPlaces(typed).certain ?? { name: typed, region: '' }),
  );
  expect(found).toEqual(spellings.map(() => label));
});

test('namesakes of a size are not guessed between', () => {
  expect(searchPlaces('Springfield')).toMatchObject({ certain: null, isAmbiguous: true });
});

test('a region that the town is not in finds nothing', () => {
  expect(findPlaces('Paris, Texas')).toEqual([]);
});

test('the start of a name suggests towns and chooses none', () => {
  expect(searchPlaces('Seou')).toMatchObject({
    certain: null,
    places: expect.arrayContaining([findPlaces('Seoul')[0]]),
  });
});

test('a slip offers the nearby spelling', () => {
  expect(
    ['Seuol', 'Los Angelos x', 'Chicgo, IL'].map((typed) => nearbySpellings(typed)[0].name),
  ).toEqual(['Seoul', 'Los Angeles', 'Chicago']);
});

test('a province offers its largest towns', () => {
  const regions = ['Gangwon', '강원도'].flatMap(nearbySpellings).map(({ region }) => region);
  expect(regions).toEqual(Array(6).fill('Gangwon-do'));
});

test('text is never a pattern, and too much of it is refused', () => {
  expect(['', '.*', '(', '|', '🙂', '\\'].flatMap(findPlaces)).toEqual([]);
  expect(() => findPlaces('a'.repeat(101))).toThrow(/at most 100/);
  expect(() => offsetsAt('constructor', '2000-01-01', '12:00')).toThrow(/no time zone/);
});

test('a skipped hour or day is named', () => {
  expect(() => birthOffsets({ zone: 'Asia/Seoul' }, '1988-05-08', '02:30')).toThrow(
    /from 02:00 to 03:00/,
  );
  expect(() => birthOffsets({ zone: 'Pacific/Apia' }, '2011-12-30', null)).toThrow(
    /30 December 2011 was skipped/,
  );
});
