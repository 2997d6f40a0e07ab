import assert from 'node:assert/strict';
import axe from 'axe-core';
import { playSiteWeek } from '../../server/test/support/siteWeek.js';
import { screenshot, signIn, startBrowser } from './browser.js';
import { startServer } from './product.js';

/**
 * A week's records at a site in Tokyo. `open(path, person)` shows one of that site's pages on a computer
 * in Los Angeles, where it is still the day before.
 */
export async function startOffice(t) {
  const standIn = await startServer(t, { onDisk: true });
  const [week, browser] = await Promise.all([playSiteWeek(standIn), startBrowser(t, standIn.url)]);

  async function open(path, person = week.world.admin) {
    const { page } = await browser.openDesktop({ timezoneId: 'America/Los_Angeles' });
    await page.clock.setFixedTime(standIn.clock.now());
    await page.goto(`/sites/${week.world.site.id}/${path}`);
    await signIn(page, person);
    return page;
  }
  return { ...week, ...browser, standIn, open };
}

export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const link = (page, name) => page.getByRole('link', { name, exact: typeof name === 'string' });

export const waitForFocus = (target) => target.and(target.page().locator(':focus')).waitFor();

/** Waits until a table has this many rows, then gives each row's words. */
export async function rowsOf(page, table, count) {
  const rows = page.getByRole('table', { name: table, exact: true }).locator('tbody tr');
  await rows.nth(count).waitFor({ state: 'detached' });
  await rows.nth(count - 1).waitFor();
  const texts = await rows.allInnerTexts();
  assert.equal(texts.length, count);
  return texts.map((text) => text.replace(/\s+/g, ' ').trim());
}

/** Checks what is on show with axe, and that it fits, on a computer and on a phone. */
export async function audit(page, name) {
  const original = page.viewportSize();
  await page.evaluate(axe.source);
  for (const width of [1280, 390]) {
    await page.setViewportSize({ width, height: 900 });
    await screenshot(page, `web-${name}-${width}`);
    const { violations } = await page.evaluate(() => window.axe.run());
    const problems = violations.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html).join(' ')}`);
    assert.deepEqual(problems, [], `${name} at ${width}`);
    assert.ok(
      (await page.evaluate(() => document.documentElement.scrollWidth)) <= width,
      `${name} fits ${width}`,
    );
  }
  await page.setViewportSize(original);
}
