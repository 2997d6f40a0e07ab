import { labelPayload } from '@eqi/core/labels';
import { screen } from '@testing-library/react-native';
import { choose, openAsAdmin, save } from '../support/admin.js';
import { press, type } from '../support/app.js';
import { nfc } from '../support/nfc.js';

const machinesOf = (world, site = world.site) => world.admin.get(`/sites/${site.id}/machines`);

async function openCrane(prepare) {
  const opened = await openAsAdmin('Machines', {
    prepare: async (world) => ({
      crane: await world.addMachine({ mgmt_no: 'MC-003' }),
      ...(await prepare?.(world)),
    }),
  });
  await press(/^MC-003/);
  return opened;
}

async function chooseType(query, name) {
  await type('Search types', query);
  await press(new RegExp(`^${name},`));
}

test('check 1: a type is found by family, both checklists are previewed, and the saved machine can be checked', async () => {
  const { world } = await openAsAdmin('Machines');
  const [{ id, family }] = await world.admin.get('/equipment-types?q=mobile+crane');
  const { items } = await world.admin.get(`/equipment-types/${id}`);
  const firstOf = (kind) => `1. ${items.find((item) => item.kind === kind).text}`;

  await press('Add machine');
  await press(new RegExp(`^${family},`));
  await press(/^Mobile crane,/);
  expect(await screen.findByText(firstOf('pre_use'))).toBeOnTheScreen();
  await choose('Monthly', 'radio');
  expect(await screen.findByText(firstOf('monthly'))).toBeOnTheScreen();
  await press('Save');
  expect(await screen.findByText("The management number can't be empty.")).toBeOnTheScreen();
  expect(await machinesOf(world)).toEqual([]);

  await type('Management number', ' MC-003 ');
  await save();
  const [machine] = await machinesOf(world);
  expect(machine).toMatchObject({ mgmt_no: 'MC-003', name: 'Mobile crane', type_id: id });
  expect(screen.getByText(labelPayload(machine.qr_code))).toBeOnTheScreen();
  await press('Start checklist');
  expect(await screen.findByText(firstOf('pre_use'))).toBeOnTheScreen();
});

test('nonsense finds no type and leads to the general ones, and a typed name outlasts a change of type', async () => {
  await openAsAdmin('Machines');
  await press('Add machine');
  await type('Search types', 'qzxwv');
  await press('Show general types');
  await press(/^Other machine/);
  await press('Change type');
  await chooseType('diggers', 'Excavator');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Excavator');

  await type('Name', 'Long reach');
  await press('Change type');
  await chooseType('mobile crane', 'Mobile crane');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Long reach');
});

test('with no signal or a lost reply, what was typed is kept, and saving again adds one machine', async () => {
  const { world, standIn, goOffline, goOnline } = await openAsAdmin('Machines');
  await goOffline();
  await press('Add machine');
  expect(await screen.findByText('Connect to continue')).toBeOnTheScreen();
  await goOnline();
  await press('Try again');
  await chooseType('yumbo', 'Excavator');
  await type('Management number', 'EX-014');

  standIn.switches.dropReply = true;
  await press('Save');
  expect(await screen.findByText('Connect to continue')).toBeOnTheScreen();
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Management number')).toHaveDisplayValue('EX-014');

  standIn.switches.reset();
  await save();
  expect(await machinesOf(world)).toHaveLength(1);
  await press('Back');
  expect(await screen.findByRole('button', { name: /^EX-014/ })).toBeOnTheScreen();
});

test('a duplicate number or tag id is named beside its field, and a tag can be read', async () => {
  const { world, crane } = await openCrane(async ({ addMachine }) => {
    await addMachine({ mgmt_no: 'EX-014', nfc_tag_id: '04:a2:2b' });
  });
  await type('Management number', 'ex-014 ');
  await press('Save');
  expect(await screen.findByText('Machine EX-014 already has that management number.')).toBeOnTheScreen();

  await type('Management number', 'MC-003');
  await type('NFC tag id', '04A22B');
  await press('Save');
  expect(await screen.findByText('Machine EX-014 already has that NFC tag id.')).toBeOnTheScreen();

  await press('Read the tag');
  await nfc.tap({ id: '04FF10' });
  await screen.findByDisplayValue('04FF10');
  await save();
  expect(await world.admin.get(`/machines/${crane.id}`)).toMatchObject({ nfc_tag_id: '04FF10' });
});

test('a retired machine stays listed, and comes back with its QR code', async () => {
  const { world, crane } = await openCrane();
  await press('Retire machine');
  await press('Retire');
  expect(await screen.findByText('This machine is retired')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start checklist' })).toBeNull();

  await press('Back');
  await type('Search by number or name', 'mc 003');
  await press(/^MC-003.*Retired/);
  await press('Bring back');
  expect(await screen.findByRole('button', { name: 'Start checklist' })).toBeOnTheScreen();
  expect(await machinesOf(world)).toMatchObject([{ status: 'active', qr_code: crane.qr_code }]);
});

test('a machine that is moved leaves this list at once', async () => {
  const { world, crane, quarry } = await openCrane(async ({ addSite }) => ({
    quarry: await addSite({ name: 'Quarry' }),
  }));
  await choose('Quarry', 'radio');
  await press('Save');
  expect(await screen.findByText('No machines on this site')).toBeOnTheScreen();
  expect(await machinesOf(world, quarry)).toMatchObject([{ qr_code: crane.qr_code }]);
});
