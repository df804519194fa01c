import { expect, test } from '../support/browserApp';
import { storedValues } from '../support/storedValues';

const SESSIONS = 'sessions:seoul-1992:2027-01';

const chooseTimer = async (app, name) => {
  await app.tap(/^Sleep timer/);
  await app.page.getByRole('radio', { name, exact: true }).click();
};

/** Starts Rain with a five-minute timer, on a clock that moves only when the test moves it. */
async function startRain(app) {
  await app.open({ stored: storedValues() });
  await app.tab('Meditation');
  await chooseTimer(app, '5 min');
  await app.page.clock.pauseAt('2027-01-06T22:00:00+09:00');
  await app.tap(/^Play Rain/);
  await expect(app.text('5:00 left')).toBeVisible();
  await expect.poll(async () => (await app.audio()).currentTime).toBeGreaterThan(0);
}

async function expectFadeAndStop(app, goTo) {
  const volume = async () => (await app.audio()).volume;
  await goTo(290);
  await expect.poll(volume).toBe(0.7);
  await goTo(291);
  await expect.poll(volume).toBeCloseTo(0.63);
  await goTo(299);
  await expect.poll(volume).toBeCloseTo(0.07);
  expect(await app.audio()).toMatchObject({ paused: false, loop: true });
  expect(await app.read(SESSIONS)).toBeUndefined();
  await goTo(300);
  await expect.poll(app.audio).toMatchObject({ paused: true, volume: 0 });
  await goTo(400);
  expect(await app.read(SESSIONS)).toMatchObject([
    { kind: 'sound', soundId: 'rain', durationSec: 300 },
  ]);
}

test('acceptance 9: a five-minute timer fades from 4:50, stops at 5:00 and saves 300 seconds', async ({
  app,
  page,
}) => {
  await startRain(app);
  let elapsed = 0;
  await expectFadeAndStop(app, async (seconds) => {
    await page.clock.runFor((seconds - elapsed) * 1000);
    elapsed = seconds;
  });
  await expect(app.text('5 min · 6 January 2027')).toBeVisible();
});

test('the same holds with timers frozen, on the player’s own events', async ({ app, page }) => {
  await startRain(app);
  const start = await page.evaluate(() => Date.now());
  await expectFadeAndStop(app, (seconds) => page.clock.setSystemTime(start + seconds * 1000));
});

test('sound carries on across tabs, and pauses and plays from its tile', async ({ app }) => {
  await app.open({ stored: storedValues() });
  await app.tab('Meditation');
  await app.tap(/^Play Ocean waves/, 'Louder');
  await app.tab('Diary');
  await expect.poll(app.audio).toMatchObject({ paused: false, volume: 0.8 });
  await app.tab('Meditation');
  await app.tap(/^Pause Ocean waves/);
  await expect.poll(app.audio).toMatchObject({ paused: true });
  await app.tap(/^Play Ocean waves/);
  await expect.poll(app.audio).toMatchObject({ paused: false });
});

test('a file that fails to load disables its tile, and the others still play', async ({
  app,
  page,
}) => {
  await page.route('**/rain*.wav', (route) => route.abort());
  await app.open({ stored: storedValues() });
  await app.tab('Meditation');
  await app.tap(/^Play Rain/);
  await expect(app.button(/Rain, Sound unavailable/)).toBeDisabled();
  await app.tap(/^Play White noise/);
  await expect.poll(app.audio).toMatchObject({ paused: false });
  expect(await app.read(SESSIONS)).toBeUndefined();
});

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`breathing follows the clock and saves its session (motion: ${reducedMotion})`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await app.open({ stored: storedValues() });
    await app.tap('Meditation', /^4-7-8/, ...Array(5).fill('Fewer cycles'));
    await expect(app.button('Fewer cycles')).toBeDisabled();
    await page.clock.pauseAt('2027-01-06T22:00:00+09:00');
    await app.tap('Start');
    const radii = new Set();
    for (const [seconds, words] of [
      [1, 'Breathe in'],
      [4, 'Hold'],
      [10, 'Breathe out'],
    ]) {
      await page.clock.runFor(seconds * 1000);
      await expect(app.text(words)).toBeVisible();
      radii.add(await page.locator('circle').last().getAttribute('r'));
    }
    expect(radii.size).toBe(reducedMotion === 'reduce' ? 1 : 3);
    await page.clock.runFor(4500);
    await expect(app.text('Session complete')).toBeVisible();
    expect(await app.read(SESSIONS)).toMatchObject([
      { kind: 'breath', pattern: '4-7-8', durationSec: 19 },
    ]);
  });
}

test.describe('the banner on Home goes', () => {
  // Found even under another page, so that it must be gone and not merely covered.
  const banner = (page) => page.locator('[aria-label^="Ad:"]');

  test.beforeEach(async ({ app, page }) => {
    await app.open({ stored: storedValues() });
    await expect(banner(page)).toBeVisible();
  });

  test('offline', async ({ page, context }) => {
    await context.setOffline(true);
    await expect(banner(page)).toHaveCount(0);
    await context.setOffline(false);
    await expect(banner(page)).toBeVisible();
  });

  test('while the disclaimer shows', async ({ app, page }) => {
    await app.tap('Settings');
    await expect(banner(page)).toHaveCount(1);
    await app.tap('Disclaimer');
    await expect(banner(page)).toHaveCount(0);
  });

  test('during breathing', async ({ app, page }) => {
    await app.tap('Meditation', /^Box/);
    await expect(banner(page)).toHaveCount(1);
    await app.tap('Start');
    await expect(banner(page)).toHaveCount(0);
    await app.tap('End early');
    await expect(banner(page)).toHaveCount(1);
  });

  test('while the sleep timer runs', async ({ app, page }) => {
    await app.tap('Meditation', /^Play Rain/);
    await expect(banner(page)).toHaveCount(1);
    await chooseTimer(app, 'End of track');
    await expect(banner(page)).toHaveCount(0);
    await app.tap('Stop');
    await expect(banner(page)).toHaveCount(1);
  });
});
