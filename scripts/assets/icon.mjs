// The app's icon: a sun rising over four pillars.
import { chromium } from '@playwright/test';
import { launchOptions } from '../browser.js';

const pillars = [0, 1, 2, 3]
  .map(
    (at) =>
      `<rect x="${23 + at * 14.5}" y="56" width="10.5" height="${at === 2 ? 28 : 22}" rx="5.25" fill="#77f3bb"/>`,
  )
  .join('');
const rays = [-60, -30, 0, 30, 60]
  .map((angle) => `<path d="M50 25v-8" transform="rotate(${angle} 50 51)"/>`)
  .join('');
const mark = `
  <path d="M30 51a20 20 0 0 1 40 0z" fill="#ffd700"/>
  <g stroke="#ffd700" stroke-width="3.5" stroke-linecap="round">${rays}</g>${pillars}`;
const ground = `
  <linearGradient id="dawn" x2="0" y2="1">
    <stop offset="0.35" stop-color="#14243b"/><stop offset="1" stop-color="#2b5a5f"/>
  </linearGradient><rect width="100" height="100" fill="url(#dawn)"/>`;

const PICTURES = [
  ['icon', 1024, ground + mark],
  ['favicon', 96, ground + mark],
  // Android masks the outer third of an adaptive icon.
  ['adaptive-icon', 1024, `<g transform="translate(17 17) scale(0.66)">${mark}</g>`],
];

const browser = await chromium.launch(launchOptions());
for (const [name, size, drawing] of PICTURES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${drawing}</svg>`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
