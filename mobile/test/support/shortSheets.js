// Machines with a checklist of two or three items, for tests that are about what surrounds the checklist.
import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { press } from './app.js';

export const HORN = { id: randomUUID(), text: 'Horn', answer: 'okng' };
export const HOSES = { id: randomUUID(), text: 'Hoses', answer: 'okng', critical: true };
export const PRESSURE = { id: randomUUID(), text: 'Pressure', answer: 'number', unit: 'bar', min: 2, max: 5 };

export async function addShortMachine(world, { items = [HORN, HOSES], ...fields } = {}) {
  const machine = await world.addMachine(fields);
  for (const kind of ['pre_use', 'monthly']) {
    const ofKind = kind === 'pre_use' ? items : items.map((item) => ({ ...item, id: randomUUID() }));
    await world.admin.put(`/machines/${machine.id}/items`, { kind, items: ofKind });
  }
  return machine;
}

export const storedInspections = async ({ admin, site }) =>
  (await admin.get(`/sites/${site.id}/inspections`)).items;

/** Waits for the control of this role and name, and presses it. */
export async function pick(role, name, place = screen) {
  const control = await place.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}

export const answerItem = async (number, result, place = screen) =>
  pick('radio', result, within(await place.findByTestId(`item-${number}`)));

export async function submitAllOk() {
  await answerItem(1, 'OK');
  await answerItem(2, 'OK');
  await press('Submit');
}
