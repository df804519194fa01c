import { chromium } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { launchOptions } from './browser';

/** Runs `work({ browser, urls })` with each folder served on loopback. */
export async function withServedPages(folders, work) {
  const servers = folders.map((folder) => createServer(sirv(folder)).listen(0, '127.0.0.1'));
  await Promise.all(servers.map((server) => once(server, 'listening')));
  const browser = await chromium.launch(launchOptions());
  try {
    await work({
      browser,
      urls: servers.map((server) => `http://127.0.0.1:${server.address().port}/`),
    });
  } finally {
    await browser.close();
    servers.forEach((server) => server.close());
  }
}

/** A phone-sized page in Seoul, on the morning that the tour expects, with `stored` in storage. */
export async function phonePage(browser, url, stored, options) {
  const localStorage = Object.entries(stored).map(([name, value]) => ({ name, value }));
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Seoul',
    storageState: { cookies: [], origins: [{ origin: new URL(url).origin, localStorage }] },
    ...options,
  });
  // Only the date is moved: Playwright's clock would also replace the timers that are measured.
  await page.addInitScript(() => {
    const shift = Date.parse('2027-01-06T09:00:00+09:00') - Date.now();
    window.Date = class extends Date {
      constructor(...parts) {
        super(...(parts.length ? parts : [Date.now()]));
      }

      static now = () => Math.round(performance.timeOrigin + performance.now()) + shift;
    };
  });
  return page;
}
