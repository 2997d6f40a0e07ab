import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { labelPayload } from '@eqi/core/labels';
import { answer, answerAllOk, itemCard, shown, tap } from './support/checklist.js';
import { startProduct } from './support/product.js';

async function scanCrane(t, { items, ...phoneOptions } = {}) {
  const product = await startProduct(t);
  const { world, openPhone } = product;
  const crane = await world.addMachine({ mgmt_no: 'MC-003', name: '25 t rough terrain' });
  if (items) await world.admin.put(`/machines/${crane.id}/items`, { kind: 'pre_use', items });
  const phone = await openPhone({ as: world.inspector, ...phoneOptions });
  await phone.showLabel(labelPayload(crane.qr_code));
  await tap(phone.page, 'Scan QR');
  await itemCard(phone.page, 1).waitFor();
  const stored = async () => (await world.admin.get(`/sites/${world.site.id}/inspections`)).items;
  return { ...product, ...phone, crane, stored };
}

const topOf = async (locator) => (await locator.boundingBox()).y;

test('check 2, S2: a scan opens the pre-use checklist, and after Submit the scanner is ready for the next', async (t) => {
  const { page, world, showLabel, screenshot, stored } = await scanCrane(t);
  const next = await world.addMachine({ mgmt_no: 'MC-004' });
  await shown(page, 'MC-003 · 25 t rough terrain').waitFor();
  assert.equal(await page.getByRole('radio', { checked: true }).getAttribute('aria-label'), 'Pre-use');
  await screenshot('checklist');

  await answerAllOk(page);
  await tap(page, 'Submit');
  await shown(page, /MC-003 sent · 1 of \d today/).waitFor();
  await page.getByRole('button', { name: 'Open MC-003 again' }).waitFor();
  await screenshot('scanner');

  await showLabel(labelPayload(next.qr_code));
  await answerAllOk(page);
  await tap(page, 'Submit');
  await shown(page, 'MC-004 sent · 2 of 2 today').waitFor();
  assert.deepEqual(
    (await stored()).map(({ machine, method, result }) => [machine.mgmt_no, method, result]),
    [
      ['MC-004', 'qr', 'ok'],
      ['MC-003', 'qr', 'ok'],
    ],
  );
});

test('check 4: Submit is blocked by an unanswered item, which is brought into view and highlighted', async (t) => {
  const { page, screenshot, stored } = await scanCrane(t, { width: 320, height: 568 });
  await answerAllOk(page, { except: [2] });
  const fillOf = (number) =>
    itemCard(page, number).evaluate((card) => getComputedStyle(card).backgroundColor);
  assert.equal(await fillOf(2), await fillOf(1));

  await tap(page, 'Submit');
  await itemCard(page, 2).getByText('Answer this item to submit').waitFor();
  // The scroll ends with the card 12 px under the 57 px header.
  await page.waitForFunction(
    (card) => card.getBoundingClientRect().top === 69,
    await itemCard(page, 2).elementHandle(),
  );
  assert.notEqual(await fillOf(2), await fillOf(1));
  assert.deepEqual(await stored(), []);
  await screenshot('checklist-blocked-320');

  const before = await topOf(itemCard(page, 3));
  await answer(page, 2, 'OK');
  assert.equal(await topOf(itemCard(page, 3)), before, 'the rows below stay where they were');
  await page.getByRole('button', { name: 'Submit' }).dblclick();
  await shown(page, /MC-003 sent/).waitFor();
  assert.equal((await stored()).length, 1);
});

test('Submit in a long sheet’s first frame scrolls to an item that was yet to be drawn', async (t) => {
  const { page } = await scanCrane(t);
  await answerAllOk(page, { except: [15] });
  await page.addInitScript(() => {
    const watcher = new MutationObserver(() => {
      const submit = document.querySelector('[aria-label="Submit"]');
      if (!submit) return;
      watcher.disconnect();
      window.rowsAtSubmit = document.querySelectorAll('[data-testid^="item-"]').length;
      submit.click();
    });
    watcher.observe(document, { childList: true, subtree: true });
  });
  await page.reload();
  await page.waitForFunction(
    (card) => Math.abs(card.getBoundingClientRect().top - 69) < 1,
    await itemCard(page, 15).elementHandle(),
  );
  assert.equal(await page.evaluate(() => window.rowsAtSubmit), 10);
});

test('check 11: a second start on the same day offers the existing inspection, or a correction copy', async (t) => {
  const { page, screenshot, stored } = await scanCrane(t);
  const count = await answerAllOk(page);
  await tap(page, 'Submit');
  await shown(page, /MC-003 sent/).waitFor();

  await tap(page, 'Open MC-003 again');
  await shown(page, 'Already checked today').waitFor();
  await screenshot('already-checked');
  await tap(page, 'Open existing');
  await shown(page, 'Submitted').first().waitFor();
  assert.equal(await page.getByRole('radio').count(), 0, 'the existing inspection is read-only');

  await tap(page, 'Back');
  await tap(page, 'Open MC-003 again');
  await tap(page, 'Make a correction copy');
  await tap(page, 'Start blank');
  await shown(page, `0 of ${count} answered`).waitFor();
  await answerAllOk(page);
  await tap(page, 'Submit');
  await shown(page, /MC-003 sent/).waitFor();
  const [copy, original] = await stored();
  assert.deepEqual([copy.supersedes_id, original.superseded_by], [original.id, copy.id]);
});

test('T3: a reading is judged when its entry ends, and the tap that ends it still lands', async (t) => {
  const items = [
    { id: randomUUID(), text: 'Air pressure', answer: 'number', unit: 'MPa', min: 0.5, max: 0.8 },
    { id: randomUUID(), text: 'Horn', answer: 'okng' },
  ];
  const { page, world, screenshot, stored } = await scanCrane(t, { items });
  const reading = page.getByLabel('Reading for Air pressure, in MPa');
  const chosen = (number) => itemCard(page, number).getByRole('radio', { checked: true });

  await reading.pressSequentially('0,81');
  assert.equal(await chosen(1).count(), 0);
  await answer(page, 2, 'OK');
  await shown(page, '0.81 MPa is outside the limits: 0.5 to 0.8 MPa').waitFor();
  assert.equal(await chosen(2).getAttribute('aria-label'), 'OK');
  await screenshot('reading-out-of-limits');

  await reading.fill('1,2.3');
  await tap(page, 'Submit');
  await shown(page, /“1,2.3” is not a number/).waitFor();
  await reading.fill('０，７');
  await tap(page, 'Submit');
  await shown(page, /MC-003 sent/).waitFor();
  const { answers, faults } = await world.admin.get(`/inspections/${(await stored())[0].id}`);
  assert.deepEqual([answers[0].result, answers[0].value, faults], ['ok', 0.7, []]);
});

test('answers outlast the kind toggle, a reload and the browser’s Back, and Home offers the draft', async (t) => {
  const { page, showLabel, screenshot } = await scanCrane(t);
  await showLabel(null);
  await answer(page, 1, 'OK');
  await answer(page, 2, 'N/A');
  await page.getByRole('radio', { name: 'Monthly' }).tap();
  await shown(page, /^0 of \d+ answered/).waitFor();
  await page.getByRole('radio', { name: 'Pre-use' }).tap();
  await shown(page, /^2 of \d+ answered/).waitFor();

  await page.goBack();
  await shown(page, 'Point at the machine’s label').waitFor();
  await page.reload();
  await tap(page, 'Back');
  await page.getByRole('button', { name: /^Finish MC-003/ }).waitFor();
  await screenshot('home-with-draft');
  await tap(page, /^Finish MC-003/);
  await shown(page, /^2 of \d+ answered/).waitFor();
  await page.reload();
  await shown(page, /^2 of \d+ answered/).waitFor();
});
