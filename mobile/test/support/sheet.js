import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { press } from './app.js';

export const HORN = { text: 'Horn', answer: 'okng' };
export const HOSES = { text: 'Hoses', answer: 'okng', critical: true };

/** A machine whose checklists, of both kinds, are just these items. */
export async function addMachineWith(world, items, fields) {
  const machine = await world.addMachine(fields);
  for (const kind of ['pre_use', 'monthly']) {
    const list = items.map((item) => ({ id: randomUUID(), ...item }));
    await world.admin.put(`/machines/${machine.id}/items`, { kind, items: list });
  }
  return machine;
}

export const itemCard = async (number) => within(await screen.findByTestId(`item-${number}`));

export async function choose(name, scope = screen) {
  const option = await scope.findByRole('radio', { name });
  await act(async () => void fireEvent.press(option));
}

/** Answers the first items of the open checklist, in order. */
export async function answer(...results) {
  for (const [index, result] of results.entries()) await choose(result, await itemCard(index + 1));
}

/** Opens a machine's checklist from Home. */
export async function pick(machine) {
  await press('Pick machine');
  await press(new RegExp(`^${machine.mgmt_no} ·`));
}

export const storedInspections = async (world) =>
  (await world.admin.get(`/sites/${world.site.id}/inspections`)).items;
