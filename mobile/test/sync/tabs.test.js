import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBrowser } from './support/phone.js';
import { MINUTE_MS, openSite } from './support/site.js';
import { aDraft, anInspection, aReport } from './support/work.js';

async function openTwoTabs(t) {
  const site = await openSite(t);
  site.phone.kill();
  const newTab = createBrowser();
  const open = () => site.phone.start(site.inspector, { tabs: newTab() });
  return { ...site, one: await open(), two: await open() };
}

test("two tabs see each other's work, and send each record once", async (t) => {
  const { one, two, phone, clock, machines } = await openTwoTabs(t);
  phone.online = false;
  const [first, second] = machines.map((machine) => anInspection(machine, clock.now()));
  await one.saveDraft(aDraft(first));
  await clock.settle();
  assert.deepEqual(two.getState().drafts, [aDraft(first)]);

  await Promise.all([one.submit(first), two.submit(first), two.submit(second)]);
  await clock.settle();
  await two.saveDraft(aDraft(first));
  for (const tab of [one, two])
    assert.deepEqual([tab.getState().queue.length, tab.getState().drafts], [2, []]);

  phone.requests = [];
  await Promise.all([phone.reconnect(one), phone.reconnect(two)]);
  assert.equal(phone.writes().length, 2);
  for (const tab of [one, two])
    assert.deepEqual([tab.getState().queue, tab.getState().view.history.length], [[], 2]);
});

test('a tap and a Submit are stored while another tab holds the turn at storage', async (t) => {
  const { phone, clock, machines, inspector } = await openSite(t);
  const newTab = createBrowser();
  phone.kill();
  const ws = await phone.start(inspector, { tabs: newTab() });
  phone.online = false;
  newTab().withStorage(() => new Promise(() => {}));
  const [begun, submitted] = machines.map((machine) => anInspection(machine, clock.now()));
  for (const inspection of [begun, submitted]) ws.saveDraft(aDraft(inspection));
  ws.submit(submitted);
  await clock.settle();
  const { drafts, queue } = (await phone.start()).getState();
  assert.deepEqual([drafts, queue.map(({ id }) => id)], [[aDraft(begun)], [submitted.id]]);
});

test("one tab's late save doesn't bring back a draft that the other discarded", async (t) => {
  const { one, two, phone, clock, machines } = await openTwoTabs(t);
  const draft = aDraft(anInspection(machines[0], clock.now()));
  await one.saveDraft(draft);
  await clock.settle();
  await Promise.all([one.discardDraft(draft.id), two.saveDraft({ ...draft, answered: 1 })]);
  await clock.settle();
  for (const tab of [one, two, await phone.start()]) assert.deepEqual(tab.getState().drafts, []);
});

test('a tab sends what a closed tab left queued', async (t) => {
  const { one, two, phone, clock, machines, listed } = await openTwoTabs(t);
  phone.online = false;
  await one.submit(anInspection(machines[0], clock.now()));
  await clock.settle();
  one.close();
  phone.online = true;
  await clock.advance(MINUTE_MS);
  assert.deepEqual([two.getState().queue, (await listed('inspections')).length], [[], 1]);
});

test("one tab's slow refresh doesn't replace the other's newer copy", async (t) => {
  const { one, two, phone, clock, machines, addMachine, inspector } = await openTwoTabs(t);
  await addMachine();
  let release;
  phone.holdReply = () => new Promise((resolve) => (release = resolve));
  one.refresh();
  await clock.settle();
  phone.holdReply = null;
  await two.report(aReport(machines[0], clock.now()));
  await clock.settle();
  phone.online = false;
  release();
  await clock.settle();
  for (const tab of [one, two, await phone.start(inspector)]) {
    assert.equal(tab.getState().view.machineById(machines[0].id).status, 'out_of_service');
  }
});
