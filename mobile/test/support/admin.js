import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchAs, press, startSite } from './app.js';

/** Signs the admin in, and opens one of Home's menu entries. `prepare(world)` runs first, and adds to the result. */
export async function openAsAdmin(entry, { prepare, ...options } = {}) {
  const site = await startSite(options);
  const prepared = await prepare?.(site.world);
  await launchAs(site.world, site.world.admin);
  if (site.world.admin.sites.length > 1) await press(/^Demo Site,/);
  await press(entry);
  return { ...site, ...prepared };
}

/** Presses the checkbox, or with `role` the radio button, of this name. */
export async function choose(name, role = 'checkbox') {
  const choice = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(choice));
}

export async function save() {
  await press('Save');
  await screen.findByText('Saved');
}
