import { screen, waitFor } from '@testing-library/react-native';
import { aFault, submitAs } from '../../../server/test/support/records.js';
import { launchAs, press, relaunch, startSite, type } from '../support/app.js';
import { addShortMachine, pick, storedInspections, submitAllOk } from '../support/shortSheets.js';

const DAY_MS = 86_400_000;

const rowsShown = () =>
  screen
    .queryAllByLabelText(/^M-\d+ · /)
    .map((row) => row.props['aria-label'] ?? row.props.accessibilityLabel);

test('each list says what to do when it is empty', async () => {
  const { world } = await startSite();
  await launchAs(world, world.inspector);
  const emptyStates = {
    'Pick machine': 'Ask your administrator to add them.',
    'Bulk check': 'Ask your administrator to add them.',
    Favourites: 'No favourites yet',
    'From history': 'No history yet',
    'Inspection history': 'No inspections yet',
  };
  for (const [name, words] of Object.entries(emptyStates)) {
    await press(name);
    await screen.findByRole('heading', { name });
    expect(await screen.findByText(words)).toBeOnTheScreen();
    await press('Back');
  }
});

test('the picker hides retired machines, warns of faults, and says when a filter leaves nothing', async () => {
  const { world } = await startSite();
  const [checked, broken, retired] = [
    await world.addMachine(),
    await world.addMachine(),
    await world.addMachine(),
  ];
  await submitAs(world.admin, checked);
  await world.admin.post('/faults', aFault(broken));
  await world.admin.post(`/machines/${retired.id}/retire`);
  await launchAs(world, world.inspector);
  await press('Pick machine');
  expect(rowsShown()).toEqual([
    expect.stringMatching(/^M-001.*Checked/),
    expect.stringMatching(/^M-002.*Do not use/),
  ]);

  await pick('checkbox', 'Not yet checked today');
  expect(rowsShown()).toEqual([expect.stringMatching(/^M-002/)]);
  await type('Search by number or name', 'm 001');
  await screen.findByText('All checked today');
  await type('Search by number or name', 'digger');
  await screen.findByText('No machine matches');
  await press('Show all machines');
  expect(rowsShown()).toHaveLength(2);
});

test('a machine starred without signal is a favourite after a restart, and its inspection says so', async () => {
  const { world, goOffline, goOnline } = await startSite();
  const [crane] = [await addShortMachine(world), await addShortMachine(world)];
  await launchAs(world, world.inspector);
  await press('Pick machine');
  await goOffline();
  await pick('checkbox', 'Favourite M-001');
  await screen.findByRole('checkbox', { name: 'Favourite M-001', checked: true });
  await relaunch();

  await press('Favourites');
  expect(rowsShown()).toEqual([expect.stringMatching(/^M-001.*Not checked today/)]);
  await press(/^M-001/);
  await submitAllOk();
  await screen.findByText('M-001 saved · 1 of 2 today');
  expect(rowsShown()).toEqual([expect.stringMatching(/^M-001.*Checked/)]);
  await goOnline();
  await screen.findByText('M-001 sent · 1 of 2 today');
  expect(await storedInspections(world)).toMatchObject([{ method: 'favorite' }]);
  const favorites = async () => (await world.inspector.get(`/sites/${world.site.id}/snapshot`)).favorites;
  await waitFor(async () => expect(await favorites()).toEqual([crane.id]));

  await pick('checkbox', 'Favourite M-001');
  await screen.findByRole('checkbox', { name: 'Favourite M-001', checked: false });
  await press('Back');
  await press('Favourites');
  await screen.findByText('No favourites yet');
});

test('From history starts a new inspection of the same machine and kind, and leaves out retired machines', async () => {
  const { world } = await startSite();
  const [crane, retired] = [await addShortMachine(world), await addShortMachine(world)];
  await submitAs(world.inspector, crane, { kind: 'monthly', ago: 40 * DAY_MS });
  await submitAs(world.inspector, retired, { ago: DAY_MS });
  await submitAs(world.admin, crane, { ago: DAY_MS });
  await world.admin.post(`/machines/${retired.id}/retire`);
  await launchAs(world, world.inspector);

  await press('From history');
  expect(rowsShown()).toEqual([expect.stringMatching(/^M-001.*Monthly · .*Monthly due/)]);
  await press(/^M-001/);
  expect(await screen.findByRole('radio', { name: 'Monthly' })).toBeChecked();
  await submitAllOk();
  await screen.findByText(/M-001 sent/);
  expect(screen.getByRole('heading', { name: 'From history' })).toBeOnTheScreen();
  expect(rowsShown()).toEqual(Array(2).fill(expect.stringMatching(/Monthly done/)));
  expect((await storedInspections(world))[0]).toMatchObject({ kind: 'monthly', method: 'history' });
});
