import { ChildLimit, Gender, HeavenStem, SixtyCycle } from 'tyme4ts';
import { sajuChart } from '../../Engine';
import { elementBalance } from '../../Engine/saju/balance';
import { natalContacts, passingContacts } from '../../Engine/saju/contacts';
import { BRANCHES, PILLARS } from '../../Engine/saju/cycle';
import { cycleOn } from '../../Engine/saju/luck';
import { elementRoles } from '../../Engine/saju/roles';
import { natalStars, samjaeBranches } from '../../Engine/saju/stars';
import { dayMasterStrength } from '../../Engine/saju/strength';
import { structureOf } from '../../Engine/saju/structure';
import { birthMs, seededProfiles, SEOUL_1992 } from '../support/births';
import { CHINA_OFFSET_MIN, tymeAt } from '../support/tyme';

const pillar = (hanja) => PILLARS.find((one) => one.hanja === hanja) ?? null;
function pillarsOf(text) {
  const [year, month, day, hour = null] = text.split(' ').map(pillar);
  return { year, month, day, hour };
}

describe('beside tyme4ts', () => {
  const GOD_NAMES = {
    比肩: 'friend',
    劫财: 'robWealth',
    食神: 'eatingGod',
    伤官: 'hurtingOfficer',
    偏财: 'indirectWealth',
    正财: 'directWealth',
    七杀: 'sevenKillings',
    正官: 'directOfficer',
    偏印: 'indirectResource',
    正印: 'directResource',
  };
  const STAGE_NAMES = {
    长生: 'birth',
    沐浴: 'bath',
    冠带: 'dressing',
    临官: 'prime',
    帝旺: 'peak',
    衰: 'easing',
    病: 'resting',
    死: 'stillness',
    墓: 'storage',
    绝: 'parting',
    胎: 'seed',
    养: 'nurture',
  };

  test('ten gods, twelve stages and void agree on 1,000 births', () => {
    for (const { pillars, details, voidBranches } of seededProfiles(1000, 5).map(sajuChart)) {
      const day = SixtyCycle.fromName(pillars.day.hanja);
      const godOf = (stem) => GOD_NAMES[day.getHeavenStem().getTenStar(stem).getName()];
      expect(voidBranches.map(({ hanja }) => hanja)).toEqual(
        day.getExtraEarthBranches().map(String),
      );
      for (const [position, { hanja, branch }] of Object.entries(pillars)) {
        const theirs = SixtyCycle.fromName(hanja);
        expect(details[position]).toMatchObject({
          stemGod: position === 'day' ? null : godOf(theirs.getHeavenStem()),
          branchGod: godOf(theirs.getEarthBranch().getHideHeavenStemMain()),
          stage: STAGE_NAMES[day.getHeavenStem().getTerrain(theirs.getEarthBranch()).getName()],
          hidden: branch.hidden.map(({ stem }) => ({
            god: godOf(HeavenStem.fromName(stem.hanja)),
          })),
        });
      }
    }
  });

  test('luck cycles agree on 1,000 births', () => {
    for (const birth of seededProfiles(1000, 6)) {
      const profile = { ...birth, utcOffsetMin: CHINA_OFFSET_MIN };
      const gender = profile.sex === 'm' ? Gender.MAN : Gender.WOMAN;
      const theirs = ChildLimit.fromSolarTime(tymeAt(birthMs(profile), CHINA_OFFSET_MIN), gender);
      const { forward, startAge, startDate, cycles } = sajuChart(profile).luck;
      const start = theirs.getEndTime();
      expect(forward).toBe(theirs.isForward());
      expect(startAge).toBe(
        Math.max(1, theirs.getYearCount() + (theirs.getMonthCount() >= 6 ? 1 : 0)),
      );
      expect(Date.parse(startDate)).toBe(
        Date.UTC(start.getYear(), start.getMonth() - 1, start.getDay()),
      );
      expect(cycles.map((cycle) => cycle.pillar.hanja)).toEqual(
        Array.from({ length: 10 }, (_, at) => theirs.getStartDecadeFortune().next(at).getName()),
      );
    }
  });
});

test('hidden stems follow the Korean table', () => {
  expect(
    BRANCHES.map(({ hidden }) => hidden.map(({ stem }) => stem.hanja).join('')).join(' '),
  ).toBe('壬癸 癸辛己 戊丙甲 甲乙 乙癸戊 戊庚丙 丙己丁 丁乙己 戊壬庚 庚辛 辛丁戊 戊甲壬');
});

test('the running cycle turns on its start date, and runs on past the tenth', () => {
  const chart = sajuChart(SEOUL_1992);
  const { startDate } = chart.luck.cycles[3];
  expect(cycleOn(chart, '1993-01-01')).toBeNull();
  expect(cycleOn(chart, startDate).pillar.hanja).toBe('壬寅');
  expect(cycleOn(chart, `${startDate.slice(0, 4)}-01-01`).pillar.hanja).toBe('癸卯');
  expect(cycleOn(sajuChart({ ...SEOUL_1992, birthDate: '1930-06-18' }), '2060-12-31').index).toBe(
    12,
  );
});

describe('contacts', () => {
  const told = (contacts) =>
    contacts.map(({ kind, positions }) => `${kind} ${positions.join('-')}`);

  test.each([
    ['申子辰 is one Water triad, with no halves', '壬申 壬子 壬辰', ['triad day-month-year']],
    [
      '寅卯辰 is spring, and 卯辰 a harm',
      '壬寅 癸卯 壬辰',
      ['trio day-month-year', 'harm day-month'],
    ],
    ['申辰 lack their middle branch', '壬申 甲辰 癸丑', ['break day-month']],
    [
      'a clash outranks a pair',
      '甲子 丙午 乙未',
      ['clash month-year', 'pair day-month', 'resentment day-year', 'harm day-year'],
    ],
    [
      'the day outranks the year',
      '乙卯 乙酉 甲子 甲午',
      [
        'clash day-hour',
        'clash month-year',
        'punishment day-year',
        'break day-month',
        'break hour-year',
      ],
    ],
    [
      '寅巳申 punish each other',
      '壬寅 乙巳 壬申',
      [
        'clash day-year',
        'pair day-month',
        'punishment day-month',
        'punishment day-year',
        'punishment month-year',
        'harm month-year',
        'break day-month',
      ],
    ],
    [
      '甲己 combine, 甲庚 clash and 午午 punish',
      '己卯 庚午 甲午',
      [
        'stemClash day-month',
        'stemCombination day-year',
        'punishment day-month',
        'break day-year',
        'break month-year',
      ],
    ],
  ])('%s', (_, text, expected) => {
    expect(told(natalContacts(pillarsOf(text)))).toEqual(expected);
  });

  test('a passing 丙午 completes 寅午戌 and combines with a 辛 day master', () => {
    expect(told(passingContacts(pillarsOf('甲寅 甲戌 辛巳'), pillar('丙午')))).toEqual([
      'triad month-year',
      'stemCombination day',
    ]);
  });
});

describe('stars', () => {
  test.each([
    [
      '壬申 丙午 乙丑 己卯',
      'nobleHelper year, scholar month, redGlow month, peachBlossom month, monthlyVirtue month',
    ],
    [
      '甲子 癸酉 庚辰 戊寅',
      'blade month, peachBlossom month, canopy day, monthlyVirtue day, commander day, travelHorse hour',
    ],
    [
      '癸丑 甲寅 丙午 己亥',
      'whiteTiger year, redGlow month, blade day, peachBlossom day, monthlyVirtue day, nobleHelper hour, travelHorse hour',
    ],
    ['丁卯 癸卯 乙卯', ''],
  ])('of %s', (text, expected) => {
    const stars = natalStars(pillarsOf(text)).map(({ star, position }) => `${star} ${position}`);
    expect(stars.join(', ')).toBe(expected);
  });

  test.each([
    ['申子辰', '寅卯辰'],
    ['巳酉丑', '亥子丑'],
    ['寅午戌', '申酉戌'],
    ['亥卯未', '巳午未'],
  ])('삼재 for %s is %s', (births, years) => {
    const found = BRANCHES.filter(({ hanja }) => births.includes(hanja)).map(samjaeBranches);
    expect(found.map((branches) => branches.map(({ hanja }) => hanja).join(''))).toEqual([
      years,
      years,
      years,
    ]);
  });
});

test.each([
  ['a cardinal month keeps its main stem', '己丑 癸酉 甲子 庚午', 'directOfficer'],
  ['the main stem shows', '甲子 丙寅 庚午 丙戌', 'indirectWealth'],
  ['only the middle stem shows', '己丑 丙寅 庚午 丁亥', 'sevenKillings'],
  ['only the first stem shows', '癸亥 丙辰 丙申 庚寅', 'directOfficer'],
  ['nothing shows', '辛丑 癸巳 壬子 辛亥', 'indirectWealth'],
  ['甲 in 寅 is in its prime', '己丑 丙寅 甲子 戊辰', 'prime'],
  ['戊 in 巳 is in its prime', '甲子 己巳 戊申 庚申', 'prime'],
  ['丙 in 午 holds the blade', '甲子 庚午 丙申 戊子', 'blade'],
  ['乙 in 寅 meets its rival', '己丑 丙寅 乙亥 丙子', 'monthRival'],
])('structure: %s', (_, text, key) => {
  expect(structureOf(pillarsOf(text)).key).toBe(key);
});

describe('strength and the helpful element', () => {
  test.each([
    ['season, seat and allies all back it', '壬子 癸卯 甲寅 乙亥', 'veryStrong', 'fire'],
    ['season and seat back it, and Metal can prune', '庚申 己卯 甲寅 辛未', 'strong', 'metal'],
    ['Water floods it, so Earth banks the Water', '戊子 癸亥 乙亥 丙子', 'veryStrong', 'earth'],
    [
      'Metal presses it, so Water turns Metal to support',
      '庚申 乙酉 甲申 壬申',
      'veryWeak',
      'water',
    ],
    ['Earth loads it, so more Wood shares the load', '戊戌 壬戌 甲辰 乙丑', 'weak', 'wood'],
    ['Fire spends it, so Water refills it', '丙午 癸巳 甲午 丁卯', 'weak', 'water'],
    ['midwinter Water with outlets wants Fire first', '乙卯 戊子 壬申 甲辰', 'strong', 'fire'],
    [
      'a blaze is let out into Earth, not fought with Water',
      '丙午 甲午 丙午 甲午',
      'veryStrong',
      'earth',
    ],
    ['a faint Fire needs Wood, even in midsummer', '己丑 辛未 丙辰 壬辰', 'veryWeak', 'wood'],
  ])('%s', (_, text, level, helpful) => {
    const pillars = pillarsOf(text);
    const strength = dayMasterStrength(pillars);
    expect(strength.level).toBe(level);
    expect(elementRoles(pillars, elementBalance(pillars), strength).helpful.element).toBe(helpful);
  });

  test('when summer heat makes Water helpful, the Earth that banks it is adverse', () => {
    const pillars = pillarsOf('戊辰 己未 丙子 甲午');
    const { roles } = elementRoles(pillars, elementBalance(pillars), dayMasterStrength(pillars));
    expect(roles).toMatchObject({ water: 'helpful', earth: 'adverse' });
  });

  test('a score beside the edge of a level is borderline', () => {
    // The month and the day branch make 55, where strong begins.
    expect(dayMasterStrength(pillarsOf('庚申 己卯 甲寅 庚午'))).toMatchObject({
      score: 55,
      neighbour: 'balanced',
      isBorderline: true,
    });
  });

  test('shares add up to 100, and each role goes to one element', () => {
    for (const { balance, roles } of seededProfiles(500, 7, { unknownShare: 0.2 }).map(sajuChart)) {
      expect(Object.values(balance).reduce((sum, share) => sum + share)).toBe(100);
      expect(Object.values(roles).sort()).toEqual([
        'adverse',
        'ally',
        'draining',
        'helpful',
        'neutral',
      ]);
    }
  });
});
