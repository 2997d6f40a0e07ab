import { screen } from '@testing-library/react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { choose, openAsAdmin, save } from '../support/admin.js';
import { press, type } from '../support/app.js';

// The sortable list needs more than Reanimated's mock has, so Reanimated itself runs here.
jest.unmock('react-native-reanimated');
// It would warn that the scroll view has no native side.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

/** Opens the Item Editor of an excavator. With `keep`, all but that many of its items start hidden. */
async function openItems({ keep = Infinity } = {}) {
  const { world, path, items, ...site } = await openAsAdmin('Machines', {
    async prepare({ admin, addMachine }) {
      const path = `/machines/${(await addMachine({ type: 'Excavator' })).id}`;
      const all = await admin.get(`${path}/items`);
      return {
        path,
        items: await admin.put(`${path}/items`, { kind: 'pre_use', items: all.slice(0, keep) }),
      };
    },
  });
  await press(/^M-001/);
  await press(/^Checklist items/);
  const checklist = (kind = 'pre_use') => world.admin.get(`${path}/checklist?kind=${kind}`);
  return { ...site, checklist, texts: items.map((item) => item.text) };
}

const textsOf = (items) => items.map((item) => item.text);

test('check 10: items are hidden, moved and reworded, and the next checklist follows', async () => {
  const { checklist, texts } = await openItems();
  const [first, second, third, ...rest] = texts;
  await press(`Hide ${second}`);
  await press(`Move ${first} down`);
  await press(`Move ${first} down`);
  await press(`Edit ${third}`);
  await type('What to check', 'Beacon');
  await save();
  expect(textsOf(await checklist())).toEqual(['Beacon', first, ...rest]);

  await press('Back');
  await press('Start checklist');
  expect(await screen.findByText(`2. ${first}`)).toBeOnTheScreen();
  expect(screen.queryByText(second, { exact: false })).toBeNull();
});

test('an added reading is checked beside its fields, survives a lost signal, and can be removed', async () => {
  const { checklist, texts, goOffline, goOnline } = await openItems();
  await press('Add item');
  await press('Done');
  expect(await screen.findByText("The item can't be empty.")).toBeOnTheScreen();
  await type('What to check', 'Coolant freezing point');
  await choose('A reading', 'radio');
  await choose(/^Critical/);
  await type('Unit', '°C');
  await type('Lower limit', '-15');
  await type('Upper limit', '−37,5');
  await press('Save');
  expect(await screen.findByText("The upper limit can't be below the lower limit.")).toBeOnTheScreen();

  await type('Lower limit', '');
  await goOffline();
  await press('Save');
  expect(await screen.findByText('Connect to continue')).toBeOnTheScreen();
  expect(screen.getByText('Reading: at most -37.5 °C')).toBeOnTheScreen();
  await goOnline();
  await save();
  expect((await checklist()).at(-1)).toMatchObject({
    answer: 'number',
    unit: '°C',
    min: null,
    max: -37.5,
    critical: true,
  });

  await press('Edit Coolant freezing point');
  await press('Remove item');
  await press('Remove');
  await save();
  expect(textsOf(await checklist())).toEqual(texts);
});

test('each kind is edited apart, and switching asks before a change is lost', async () => {
  const { checklist, texts } = await openItems();
  const [monthlyFirst, ...monthlyRest] = textsOf(await checklist('monthly'));
  await press(`Hide ${texts[0]}`);
  await choose('Monthly', 'radio');
  await press('Discard');
  await press(`Hide ${monthlyFirst}`);
  await save();
  expect([textsOf(await checklist()), textsOf(await checklist('monthly'))]).toEqual([texts, monthlyRest]);

  await choose('Pre-use', 'radio');
  await choose('Monthly', 'radio');
  expect(await screen.findByRole('button', { name: `Show ${monthlyFirst}` })).toBeOnTheScreen();
});

test("the last visible item can't be hidden", async () => {
  const { texts } = await openItems({ keep: 1 });
  await press(`Hide ${texts[0]}`);
  expect(await screen.findByText('A checklist needs at least one visible item')).toBeOnTheScreen();
  await press('Got it');
  expect(screen.getByText(`1. ${texts[0]}`)).toBeOnTheScreen();
});
