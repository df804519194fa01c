import { readFileSync } from 'node:fs';
import { LOS_ANGELES_1990 } from '../support/births';
import { expect, test } from '../support/browserApp';
import { enlargeText, layoutFaults } from '../support/layoutFaults';
import { storedValues } from '../support/storedValues';
import { FULL, walk } from '../support/tour';

const EMPTY = storedValues({ profiles: [LOS_ANGELES_1990] });

test.describe.configure({ timeout: 300000 });

/** Opens the first-launch screens and then the whole tour, and gathers what `inspect` finds. */
async function faultsOnTour(app, stored, inspect) {
  const { page } = app;
  const faults = [];
  async function look(name) {
    // Sheets are still sliding in, and the foot of a long page follows its top.
    await page.clock.runFor(400);
    await page.evaluate(() => document.fonts.ready);
    faults.push(...(await inspect()).map((fault) => `${name}: ${fault}`));
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  }

  // The same cards every run.
  await page.addInitScript(() => (Math.random = () => 0.2));
  await app.open();
  await app.button('I understand').waitFor();
  await look('Disclaimer');
  await app.tap('I understand', 'Lunar');
  await app.field('Birthplace').fill('Springfield');
  await app.tap('Save');
  await app.text('Enter a name.').waitFor();
  await look('Profile errors');

  await page.evaluate((values) => Object.assign(localStorage, values), stored);
  await page.reload();
  await walk(page, { look });
  return faults;
}

/** Android's font, so that text measures the same whatever fonts this machine has. */
async function measureInRoboto(page) {
  const faces = [400, 500, 700].map((weight) => [
    weight,
    [
      ...readFileSync(
        require.resolve(`@fontsource/roboto/files/roboto-latin-${weight}-normal.woff2`),
      ),
    ],
  ]);
  await page.addInitScript((all) => {
    for (const [weight, bytes] of all)
      document.fonts.add(new FontFace('Roboto', new Uint8Array(bytes), { weight }));
  }, faces);
}

const LAYOUTS = [
  ['320×568, full', { width: 320, height: 568 }, FULL, false],
  ['390×844, empty', { width: 390, height: 844 }, EMPTY, false],
  ['320×568, full, text at 200%', { width: 320, height: 568 }, FULL, true],
  ['390×844, empty, text at 200%', { width: 390, height: 844 }, EMPTY, true],
];

for (const [name, viewport, stored, isEnlarged] of LAYOUTS) {
  test(`nothing clips and every control fits a thumb at ${name}`, async ({ app, page }) => {
    await page.setViewportSize(viewport);
    await measureInRoboto(page);
    const faults = await faultsOnTour(app, stored, async () => {
      if (isEnlarged) await page.evaluate(enlargeText);
      return page.evaluate(layoutFaults);
    });
    expect(faults).toEqual([]);
  });
}

test('axe finds no serious or critical fault on any screen', async ({ app, page }) => {
  await page.addInitScript({ path: require.resolve('axe-core/axe.min.js') });
  const faults = await faultsOnTour(app, FULL, () =>
    page.evaluate(async () => {
      const { violations } = await window.axe.run({ resultTypes: ['violations'] });
      return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id} ${nodes.at(-1).html.slice(0, 120)}`);
    }),
  );
  expect(faults).toEqual([]);
});

test('a walk through every screen asks for nothing but the app’s own files', async ({
  app,
  page,
  baseURL,
}) => {
  const requests = [];
  page.on('request', (request) => requests.push(request.url()));
  await faultsOnTour(app, FULL, () => []);
  expect(requests.length).toBeGreaterThan(2);
  expect(requests.filter((url) => !url.startsWith(baseURL))).toEqual([]);
});
