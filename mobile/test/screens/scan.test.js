import { labelPayload } from '@eqi/core/labels';
import { screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Linking } from 'react-native';
import { launchAs, press, startSite, type } from '../support/app.js';
import { camera } from '../support/camera.js';
import { setAppState } from '../support/device.js';
import { addMachineWith, answer, HORN, pick, storedInspections } from '../support/sheet.js';

const show = (machine, options) => camera.show(labelPayload(machine.qr_code), options);
const haptics = () => Haptics.notificationAsync.mock.calls.map(([kind]) => kind);

async function openScanner(world, person = world.inspector) {
  await launchAs(world, person);
  if (person.sites.length > 1) await press(/^Demo Site,/);
  await press('Scan QR');
}

test('S1: five sightings give one message or one checklist, with no signal', async () => {
  const { world, goOffline } = await startSite();
  const crane = await world.addMachine({ mgmt_no: 'MC-003' });
  await openScanner(world);
  await goOffline();

  await camera.show('hello', { times: 5 });
  expect(await screen.findByText('Not an inspection code')).toBeOnTheScreen();
  await show(crane, { times: 5 });
  expect(await screen.findByText('MC-003 · Mobile crane')).toBeOnTheScreen();
  expect(screen.getAllByText('Checklist', { includeHiddenElements: true })).toHaveLength(1);
  expect(haptics()).toEqual(['error', 'success']);
  expect(camera.isOpen()).toBe(false);
});

test('S2: the label still in view after Submit stays shut, and the next one opens', async () => {
  const { world } = await startSite();
  const first = await addMachineWith(world, [HORN], { mgmt_no: 'M1' });
  const second = await addMachineWith(world, [HORN], { mgmt_no: 'M2' });
  await openScanner(world);
  await show(first);
  await answer('OK');
  await press('Submit');
  expect(await screen.findByText('M1 sent · 1 of 2 today')).toBeOnTheScreen();

  await show(first, { times: 5 });
  expect(await screen.findByRole('button', { name: 'Open M1 again' })).toBeOnTheScreen();
  expect(screen.queryByText('Checklist')).toBeNull();
  await show(second);
  expect(await screen.findByText('M2 · Mobile crane')).toBeOnTheScreen();
});

test('an unknown code refreshes the site once, since the machine may be new', async () => {
  const { world, standIn, goOffline, goOnline } = await startSite();
  await openScanner(world);
  await goOffline();
  await camera.show('EQI:OFFLINE');
  expect(await screen.findByText(/try again where there is signal/)).toBeOnTheScreen();

  await goOnline();
  await camera.show('EQI:NOSUCH');
  expect(await screen.findByText(/No machine has this label/)).toBeOnTheScreen();

  const added = await world.addMachine({ mgmt_no: 'NEW-1' });
  const downloads = [];
  standIn.switches.delayMs = ({ url }) => void (url.endsWith('/snapshot') && downloads.push(url));
  await show(added, { times: 5 });
  expect(await screen.findByText('NEW-1 · Mobile crane')).toBeOnTheScreen();
  expect(downloads).toHaveLength(1);
});

test('a retired machine and other sites’ machines each get their own message, and scanning goes on', async () => {
  const { world } = await startSite();
  const [quarry, harbour] = [
    await world.addSite({ name: 'Quarry' }),
    await world.addSite({ name: 'Harbour' }),
  ];
  const retired = await world.addMachine({ mgmt_no: 'OLD-1' });
  await world.admin.post(`/machines/${retired.id}/retire`);
  const atQuarry = await world.addMachine({ site_id: quarry.id, mgmt_no: 'Q-1' });
  const atHarbour = await world.addMachine({ site_id: harbour.id });
  await openScanner(world, await world.addMember(['inspector'], [world.site.id, quarry.id]));

  await show(retired);
  expect(await screen.findByText('OLD-1 is retired')).toBeOnTheScreen();
  await show(atHarbour);
  expect(await screen.findByText('This machine belongs to another site')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Switch to/ })).toBeNull();

  await show(atQuarry);
  await press('Switch to Quarry');
  expect(await screen.findByText('Q-1 · Mobile crane')).toBeOnTheScreen();
});

test('the torch lights, and a dirty label is found by its number however it is typed', async () => {
  const { world } = await startSite();
  await world.addMachine({ mgmt_no: 'MC-003' });
  await world.addMachine({ mgmt_no: 'MC-014' });
  await openScanner(world);
  await press('Torch');
  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);

  await press('Pick from list');
  await type('Search by number or name', 'ｍｃ 003');
  expect(screen.queryByText(/^MC-014/)).toBeNull();
  await press(/^MC-003/);
  expect(await screen.findByText('Checklist')).toBeOnTheScreen();
});

test('a denied camera offers the settings or the list, and starts once it is allowed', async () => {
  const { world } = await startSite();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  camera.deny();
  await openScanner(world);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(screen.getByRole('button', { name: 'Pick from list' })).toBeOnTheScreen();

  camera.allow();
  await setAppState('active');
  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('a screen that crashes says so, and the queue is sent behind it', async () => {
  const { world, goOffline, goOnline } = await startSite();
  const crane = await addMachineWith(world, [HORN]);
  await launchAs(world, world.inspector);
  await pick(crane);
  await goOffline();
  await answer('OK');
  await press('Submit');
  await press('Back');

  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  camera.crashWith(new Error('No lens'));
  await press('Scan QR');
  expect(await screen.findByText('This screen could not be shown')).toBeOnTheScreen();
  expect(screen.getByText('Error: No lens')).toBeOnTheScreen();
  logged.mockRestore();
  await goOnline();
  await waitFor(async () => expect(await storedInspections(world)).toHaveLength(1));

  camera.crashWith(null);
  await press('Try again');
  expect(await screen.findByText('Point at the machine’s label')).toBeOnTheScreen();
});
