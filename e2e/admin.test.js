import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { screenshot } from './support/browser.js';
import { shown, tap } from './support/checklist.js';
import { startProduct } from './support/product.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const textsOf = async (person, machine, kind = 'pre_use') =>
  (await person.get(`/machines/${machine.id}/checklist?kind=${kind}`)).map((item) => item.text);

async function openMachine(page, machine) {
  await tap(page, 'Machines');
  await page.getByRole('button', { name: machine.mgmt_no }).click();
}

async function openItems(page, machine) {
  await openMachine(page, machine);
  await page.getByRole('button', { name: 'Checklist items' }).click();
}

async function save(page) {
  await tap(page, 'Save');
  await shown(page, 'Saved', { exact: true }).waitFor();
}

test('check 1: a new mobile crane is listed, has a QR code that scans, and has the built-in items', async (t) => {
  const { world, openPhone } = await startProduct(t);
  const { page } = await openPhone({ as: world.admin });

  await tap(page, 'Machines');
  await tap(page, 'Add machine');
  await page.getByRole('button', { name: 'Earthmoving' }).click();
  await screenshot(page, 'admin-type-families');
  await field(page, 'Search types').fill('mobile cranes');
  await screenshot(page, 'admin-type-search');
  await page.getByRole('button', { name: /^Mobile crane,/ }).click();
  await field(page, 'Management number').fill('MC-003');
  await screenshot(page, 'admin-new-machine');
  await save(page);
  await screenshot(page, 'admin-saved-machine');
  const label = await page.getByRole('img', { name: 'QR code of MC-003' }).screenshot();

  const [machine] = await world.admin.get(`/sites/${world.site.id}/machines`);
  const { name, items } = await world.admin.get(`/equipment-types/${machine.type_id}`);
  assert.equal(name, 'Mobile crane');
  await tap(page, 'Start checklist');
  const preUse = items.filter((item) => item.kind === 'pre_use');
  await shown(page, `0 of ${preUse.length} answered`).waitFor();
  for (const [index, item] of preUse.entries()) await shown(page, `${index + 1}. ${item.text}`).waitFor();
  await tap(page, 'Back');
  await tap(page, 'Back');
  await page.getByRole('button', { name: 'MC-003 · Mobile crane' }).waitFor();
  await screenshot(page, 'admin-machines');

  const inspector = await openPhone({ as: world.inspector });
  await inspector.showLabel(label);
  await tap(inspector.page, 'Scan QR');
  await shown(inspector.page, 'MC-003 · Mobile crane').waitFor();
});

test('check 10: an item hidden for one machine is absent there, and stays on the others', async (t) => {
  const { world, openPhone } = await startProduct(t);
  const [changed, other] = [await world.addMachine(), await world.addMachine()];
  const [, second, third] = await textsOf(world.admin, changed);
  const { page } = await openPhone({ as: world.admin, width: 320 });

  await openItems(page, changed);
  await tap(page, `Hide ${second}`);
  await save(page);
  await screenshot(page, 'admin-items-320');
  await tap(page, 'Back');
  await tap(page, 'Start checklist');
  await shown(page, `2. ${third}`).waitFor();
  assert.equal(await shown(page, second).count(), 0);

  await tap(page, 'Back');
  await tap(page, 'Back');
  await page.getByRole('button', { name: other.mgmt_no }).click();
  await tap(page, 'Start checklist');
  await shown(page, `2. ${second}`).waitFor();
});

test('an item is dragged by finger, and one with limits is added', async (t) => {
  const { world, openPhone } = await startProduct(t);
  const machine = await world.addMachine();
  const [first, second, third, ...rest] = await textsOf(world.admin, machine);
  const { page, context } = await openPhone({ as: world.admin, height: 1000 });
  await openItems(page, machine);

  const handles = page.getByTestId('drag-handle');
  await handles.nth(2).click({ trial: true });
  const [from, to] = [await handles.nth(0).boundingBox(), await handles.nth(2).boundingBox()];
  const session = await context.newCDPSession(page);
  const touch = (type, y) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: from.x + 24, y: y + 24 }] : [] });
  await touch('touchStart', from.y);
  // The other items fade once the held one is picked up.
  const secondItem = await shown(page, `2. ${second}`).elementHandle();
  await page.waitForFunction((element) => {
    let node = element;
    while (node && getComputedStyle(node).opacity > 0.55) node = node.parentElement;
    return Boolean(node);
  }, secondItem);
  for (let step = 1; step <= 20; step++) await touch('touchMove', from.y + ((to.y - from.y) * step) / 20);
  await screenshot(page, 'admin-items-drag');
  await touch('touchEnd');
  await shown(page, `3. ${first}`).waitFor();

  await tap(page, 'Add item');
  await field(page, 'What to check').and(page.locator(':focus')).waitFor();
  await page.keyboard.type('Air pressure');
  const { y } = await field(page, 'What to check').boundingBox();
  assert.ok(y > 0 && y < page.viewportSize().height, 'the new item is in view');
  await page.getByRole('radio', { name: 'A reading' }).click();
  await field(page, 'Unit').fill('MPa');
  await field(page, 'Lower limit').fill('0,5');
  await field(page, 'Upper limit').fill('1,250');
  await tap(page, 'Done');
  await page.getByText('1,250 could be read two ways').waitFor();
  await screenshot(page, 'admin-item-open');
  await field(page, 'Upper limit').fill('０.８');
  await save(page);

  assert.deepEqual(await textsOf(world.admin, machine), [second, third, first, ...rest, 'Air pressure']);
  const { unit, min, max } = (await world.admin.get(`/machines/${machine.id}/checklist`)).at(-1);
  assert.deepEqual({ unit, min, max }, { unit: 'MPa', min: 0.5, max: 0.8 });
});

test("a machine's photo is added and removed", async (t) => {
  const { world, openPhone } = await startProduct(t);
  await world.addSite();
  const machine = await world.addMachine();
  const { page } = await openPhone({ as: world.admin, width: 320 });
  await page.getByRole('button', { name: /^Demo Site,/ }).click();
  await openMachine(page, machine);
  const photoId = async () => (await world.admin.get(`/machines/${machine.id}`)).photo_id;

  const picture = sharp({ create: { width: 2000, height: 1000, channels: 3, background: '#d4a017' } });
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Library')]);
  await chooser.setFiles({
    name: 'crane.jpg',
    mimeType: 'image/jpeg',
    buffer: await picture.jpeg().toBuffer(),
  });
  await button(page, 'Photo 1').waitFor();
  await save(page);
  await button(page, 'Retire machine').scrollIntoViewIfNeeded();
  await screenshot(page, 'admin-machine-320');
  const stored = await world.inspector.get(`/photos/${await photoId()}`, undefined, {
    responseType: 'arraybuffer',
  });
  assert.equal((await sharp(stored).metadata()).width, 1600);

  await tap(page, 'Remove photo 1');
  await tap(page, 'Remove photo');
  await save(page);
  assert.equal(await photoId(), null);
});

test('a site is added, and someone invited to it sets a password from the copied link', async (t) => {
  const { world, openPhone } = await startProduct(t);
  const permissions = ['clipboard-read', 'clipboard-write'];
  const { page } = await openPhone({ as: world.admin, width: 320, height: 640, permissions });

  await tap(page, 'Sites');
  await tap(page, 'Add site');
  await field(page, 'Site name').fill('Harbour Works');
  await field(page, 'Time zone').fill('new');
  await screenshot(page, 'admin-site-320');
  await page.getByRole('button', { name: 'America/New_York' }).click();
  await tap(page, 'Save');
  await button(page, 'Harbour Works, America/New_York').waitFor();
  await tap(page, 'Back');

  await tap(page, 'Members');
  await shown(page, "Phones can't use invitation links").waitFor();
  await screenshot(page, 'admin-members-320');
  await tap(page, 'Invite');
  await field(page, 'Email').fill(' New.Starter@Example.com');
  await page.getByRole('checkbox', { name: 'Harbour Works' }).click();
  await screenshot(page, 'admin-invite-320');
  await tap(page, 'Send invitation');
  await tap(page, 'Copy link');
  await button(page, 'Copied').waitFor();
  await screenshot(page, 'admin-link-320');
  const link = await page.evaluate(() => navigator.clipboard.readText());
  await tap(page, 'Done');
  await field(page, 'Search by name or email').fill('starter');
  await button(page, 'new.starter@example.com, Inspector, Invited').waitFor();

  const invited = (await openPhone()).page;
  await invited.goto(link);
  await invited.getByLabel('Your name').fill('Demo Starter');
  await invited
    .getByLabel(/password/i)
    .first()
    .fill('a long password');
  await tap(invited, 'Set password');
  await invited.getByRole('link', { name: 'Open the phone app' }).waitFor();
  const { sites } = await world.anonymous.post('/auth/login', {
    email: 'new.starter@example.com',
    password: 'a long password',
  });
  assert.deepEqual(
    sites.map((site) => site.name),
    ['Demo Site', 'Harbour Works'],
  );
});

test("the browser's Back button asks before typed text is lost", async (t) => {
  const { world, openPhone } = await startProduct(t);
  const machine = await world.addMachine();
  const { page } = await openPhone({ as: world.admin });
  await openMachine(page, machine);
  await field(page, 'Name').fill('25 t rough terrain');

  await page.goBack();
  await tap(page, 'Keep editing');
  assert.equal(await field(page, 'Name').inputValue(), '25 t rough terrain');
  await tap(page, 'Back');
  await tap(page, 'Discard');
  await tap(page, 'Back');
  await button(page, 'Scan QR').waitFor();
});
