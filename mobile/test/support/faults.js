import { act, fireEvent, screen } from '@testing-library/react-native';
import { aCorrection, aFault } from '../../../server/test/support/records.js';
import { startSite } from './app.js';
import { addMachineWith, HORN, HOSES } from './sheet.js';

/** A site with the machine M1, whose items are the horn, the hoses (critical) and any `moreItems`. */
export async function startWithMachine(moreItems = []) {
  const site = await startSite();
  const { admin, inspector, repairer } = site.world;
  const machine = await addMachineWith(site.world, [HORN, HOSES, ...moreItems], { mgmt_no: 'M1' });
  const items = await admin.get(`/machines/${machine.id}/checklist?kind=pre_use`);
  return {
    ...site,
    machine,
    storedFaults: async () => (await admin.get(`/sites/${machine.site_id}/faults?limit=200`)).items,
    machineStatus: async () => (await admin.get(`/machines/${machine.id}`)).status,

    /** Files a report from another phone, and gives its fault. It is stop use unless `fields` says otherwise. */
    async report(item_text, fields) {
      const item_id = items.find(({ text }) => text === item_text)?.id;
      const body = aFault(machine, { item_id, item_text, reported_at: new Date().toISOString(), ...fields });
      return (await inspector.post('/faults', body)).fault;
    },
    correct: (fault) => repairer.post(`/faults/${fault.id}/corrections`, aCorrection()),
  };
}

export const see = (text) => screen.findByText(text);

export const noButton = (name) => expect(screen.queryByRole('button', { name })).toBeNull();

export async function pressIn(scope, name) {
  const button = await scope.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}
