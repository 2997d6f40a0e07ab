import assert from 'node:assert/strict';
import { test } from 'node:test';
import { labelPayload } from '@eqi/core/labels';
import { answer, itemCard, shown, tap } from './support/checklist.js';
import { button, startWithCrane } from './support/faults.js';

// Runs in the page. A phone's text setting scales the type and leaves the boxes, which a browser's zoom does not.
function doubleText() {
  for (const { style } of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    if (style?.fontSize?.endsWith('px')) style.fontSize = `${parseFloat(style.fontSize) * 2}px`;
  }
}

// Runs in the page, and gives each word that is split over two lines or leaves the screen at the side.
function findCutWords() {
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  const cut = [];
  while (texts.nextNode()) {
    for (const { 0: word, index } of texts.currentNode.data.matchAll(/\p{L}\p{Ll}*|\d/gu)) {
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      const boxes = [...range.getClientRects()];
      if (boxes.length > 1 || boxes.some(({ left, right }) => left < 0 || right > innerWidth)) cut.push(word);
    }
  }
  return cut;
}

test('at 320 wide with text at 200%, a fault goes from scan to approval with every word whole', async (t) => {
  const { world, crane, openPhone } = await startWithCrane(t);

  async function openSmallPhone(as) {
    const phone = await openPhone({ as, width: 320, height: 568 });
    await phone.page.evaluate(doubleText);
    async function check(name, landmark) {
      await landmark.waitFor();
      await phone.screenshot(`large-text-${name}`);
      assert.deepEqual(await phone.page.evaluate(findCutWords), [], name);
    }
    return { ...phone, check };
  }

  const { page, check, showLabel } = await openSmallPhone(world.inspector);
  await check('home', button(page, 'Scan QR'));
  assert.ok((await shown(page, 'Open faults').boundingBox()).height > 30, 'the text is doubled');
  await tap(page, 'Scan QR');
  await check('scan', button(page, 'Torch'));
  await showLabel('hello');
  await check('scan-notice', shown(page, 'Not an inspection code'));
  await showLabel(labelPayload(crane.qr_code));
  await answer(page, 1, 'OK');
  await answer(page, 2, 'NG');
  await itemCard(page, 2).getByRole('textbox').fill('Pedal goes to the floor');
  await answer(page, 3, 'N/A');
  await check('checklist', button(page, 'Report now'));
  await tap(page, 'Submit');
  await check('tag-out', shown(page, 'The report has reached the server'));
  await tap(page, 'Got it');
  await tap(page, 'Pick from list');
  await check('picker', button(page, /^MC-003 ·/));

  const repairer = await openSmallPhone(world.repairer);
  await tap(repairer.page, /^Open faults/);
  await repairer.check('faults', button(repairer.page, /^MC-003/));
  await tap(repairer.page, /^MC-003/);
  await repairer.check('fault', button(repairer.page, 'Report correction'));
  await tap(repairer.page, 'Report correction');
  await repairer.check('correction', button(repairer.page, 'Send correction'));

  const approver = await openSmallPhone(world.approver);
  await tap(approver.page, /^To approve/);
  await tap(approver.page, /^MC-003/);
  await approver.check('inspection', button(approver.page, 'Approve'));
  await tap(approver.page, 'Return');
  await approver.check('return', button(approver.page, 'Return to inspector'));

  const admin = await openSmallPhone(world.admin);
  await tap(admin.page, 'Machines');
  await tap(admin.page, /^MC-003/);
  await admin.check('machine', button(admin.page, /^Checklist items/));
  await tap(admin.page, /^Checklist items/);
  await admin.check('items', shown(admin.page, '1. Hydraulic hoses'));
});
