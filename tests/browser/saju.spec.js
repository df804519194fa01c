import { LOS_ANGELES_1990, SEOUL_1992 } from '../support/births';
import { expect, test } from '../support/browserApp';
import { storedValues } from '../support/storedValues';

const stored = storedValues({ profiles: [SEOUL_1992, LOS_ANGELES_1990] });

const scoreOn = async (page) =>
  Number(
    (await page.getByRole('img', { name: /^Fortune score/ }).getAttribute('aria-label')).match(
      /\d+/,
    )[0],
  );

test('acceptance 3: the day’s score is stable, and another profile has its own', async ({
  app,
  page,
}) => {
  await app.open({ stored });
  const first = await scoreOn(page);
  await page.clock.fastForward('06:00:00');
  await page.reload();
  expect(await scoreOn(page)).toBe(first);

  await app.tap(/switch profile/, /^Evening/);
  await expect(app.button('Evening, switch profile')).toBeVisible();
  const second = await scoreOn(page);
  expect(second).not.toBe(first);
  await page.reload();
  expect(await scoreOn(page)).toBe(second);
});

test('the score rolls over at midnight with the app open', async ({ app, page }) => {
  await app.open({ stored, time: '2027-01-06T23:58:00+09:00' });
  const promised = (await app.button(/Thu 7 January$/).getAttribute('aria-label')).match(/\d+/)[0];
  await page.clock.runFor('02:01');
  await expect(app.heading('Thu 7 January')).toBeVisible();
  expect(await scoreOn(page)).toBe(Number(promised));
});

test('"How this adds up" shows three parts that make the score', async ({ app, page }) => {
  await app.open({ stored });
  const total = await scoreOn(page);
  await app.tap('How this adds up');
  const text = (await page.getByRole('dialog').innerText()).replaceAll('−', '-');
  const parts = text.match(/^[+-]?\d+$/gm).map(Number);
  expect(parts).toHaveLength(3);
  expect(parts[0] + parts[1] + parts[2]).toBe(total);
  expect(text).toMatch(/pure chance.*乙酉.*Capricorn.*Gemini/s);
});

test('Home’s line is the Daily headline, and opens it', async ({ app }) => {
  await app.open({ stored });
  const link = app.button(/Open the Daily reading$/);
  const headline = (await link.innerText()).split('\n').at(-1);
  await link.click();
  await expect(app.heading('乙酉 · Wood Rooster')).toBeVisible();
  await expect(app.text(headline).last()).toBeVisible();
  for (const title of ['Best hours', 'Colour', 'Breathing', 'For this evening']) {
    await expect(app.heading(title)).toBeVisible();
  }
  await app.tap('Next day');
  await expect(app.text('Thursday 7 January 2027')).toBeVisible();
  await app.tap('Start breathing');
  await expect(app.button('Start')).toBeVisible();
});

test.describe('from the Saju screen', () => {
  test.beforeEach(async ({ app }) => {
    await app.open({ stored });
    await app.tab('Fortune');
  });

  test('a character and a reason each open their meaning', async ({ app, page }) => {
    await app.tap(/^Month stem/);
    await expect(page.getByRole('dialog')).toContainText(
      /Yang Fire\s+병 · 丙.*Hurting Officer\s+상관 · 傷官/s,
    );
    await app.tap('Close', /^Destiny/, /^Why: Your day pillar is 乙丑/);
    await expect(page.getByRole('dialog')).toContainText(
      /Day pillar.*Yin Wood.*Ox.*Indirect Wealth/s,
    );
  });

  test('the workings and the full chart show their facts', async ({ app }) => {
    await app.tap('How it was worked out');
    for (const fact of [/^Solar time, 06:48/, /^Grain in Ear, 19:22/, /^Minor Heat/]) {
      await expect(app.button(fact)).toBeVisible();
    }
    await app.tap('Back', 'Full chart');
    for (const fact of [
      /^Void, 戌 亥/,
      /^Eating God structure/,
      /^Helpful element, Water/,
      /^Age 34 · now, 壬寅/,
    ]) {
      await expect(app.button(fact)).toBeVisible();
    }
  });

  test('Destiny has a text for each cycle on its rail', async ({ app, page }) => {
    await app.tap('Destiny, A vine in midsummer');
    await expect(page.getByRole('tab', { name: /壬寅, 34 · now/, selected: true })).toBeVisible();
    await page.getByRole('tab', { name: /辛丑, 44/ }).click();
    await expect(app.button(/^Why: 辛 Metal prunes your Wood/)).toBeVisible();
  });

  test('Yearly is still the old year in January, and steps across 4 February', async ({ app }) => {
    await app.tap(/^Yearly/);
    await expect(app.text('4 February 2026 to 4 February 2027')).toBeVisible();
    await expect(app.button(/onward:/)).toHaveCount(12);
    await app.tap('Next year');
    await expect(app.heading('丁未 · Fire Goat')).toBeVisible();
    await app.tap(/4 Feb onward/);
    await expect(app.heading('壬寅 · Water Tiger')).toBeVisible();
  });

  test('Monthly steps across 4 February, and opens a day from its calendar', async ({
    app,
    page,
  }) => {
    await app.tap(/^Monthly/);
    await expect(app.text('5 January 23:10 to 4 February 2027 10:46')).toBeVisible();
    await app.tap('Next month');
    const day = app.button(/^Thursday, February 4/);
    const score = Number((await day.getAttribute('aria-label')).match(/\d+(?= of 100)/)[0]);
    await day.click();
    await expect(app.text('Thursday 4 February 2027')).toBeVisible();
    expect(await scoreOn(page)).toBe(score);
  });

  test('Wealth tells earning, keeping and timing', async ({ app, page }) => {
    await app.tap(/^Wealth/);
    await expect(page.getByRole('heading')).toHaveText([
      'Wealth',
      /Earning/,
      /Keeping/,
      /Favourable times/,
    ]);
  });
});

test('a birth on a term day with no time shows the other pillar', async ({ app }) => {
  await app.open({
    stored: storedValues({
      profiles: [{ ...SEOUL_1992, birthDate: '2024-02-04', birthTime: null }],
    }),
  });
  await app.tab('Fortune');
  await expect(app.text(/born after 17:27, your year pillar is 甲辰/)).toBeVisible();
});

test('readings stop at the end of 2060, with a message', async ({ app }) => {
  await app.open({ stored, time: '2061-03-01T09:00:00+09:00' });
  await app.tap(/Open the Daily reading$/);
  await expect(app.button('Next day')).toBeDisabled();
  await expect(app.text(/Readings stop at the end of 2060/).last()).toBeVisible();
});
