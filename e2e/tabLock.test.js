import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { startStandIn } from '../server/test/support/standIn.js';
import { startBrowser } from './support/browser.js';

const TURNS = 300;

test("a tab's turn at storage sees all that the other tab wrote before it", async (t) => {
  const source = await readFile(new URL('../mobile/device/tabs.web.js', import.meta.url));
  const standIn = await startStandIn({
    extend: (app) =>
      app
        .get('/', (request, reply) => reply.type('text/html').send('<title>Tab</title>'))
        .get('/tabs.js', (request, reply) => reply.type('text/javascript').send(source)),
  });
  t.after(() => standIn.close());
  const { page, context } = await (await startBrowser(t, standIn.url)).openDesktop();
  const other = await context.newPage();
  await other.goto('/');

  async function count(turns) {
    const { tabs } = await import('/tabs.js');
    const addOne = () => localStorage.setItem('count', Number(localStorage.getItem('count')) + 1);
    for (let turn = 0; turn < turns; turn++) await tabs.withStorage(addOne);
    return Number(localStorage.getItem('count'));
  }
  const counts = await Promise.all([page, other].map((tab) => tab.evaluate(count, TURNS)));
  assert.equal(Math.max(...counts), 2 * TURNS);
});
