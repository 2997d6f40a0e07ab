// What happens on the server meanwhile. A refusal here is part of the race, so it is ignored.
import { asSent } from '../support/work.js';

export function createOffice({ world, people, machines, otherSite, dice }) {
  const { admin, approver, site } = world;

  async function pickInspection(filter) {
    const { items } = await admin.get(`/sites/${site.id}/inspections?${filter}`);
    return dice.pick(items.sort((a, b) => (a.id < b.id ? -1 : 1)));
  }

  async function decide(action) {
    const inspection = await pickInspection('pending=true');
    if (inspection)
      await approver.request('POST', `/inspections/${inspection.id}/${action}`, { reason: 'Look again' });
  }

  const setSites = ({ member }, site_ids) =>
    admin.put(`/members/${member.user_id}`, { roles: member.roles, site_ids, active: true });
  const place = (machine, site_id) => admin.put(`/machines/${machine.id}`, { ...machine, site_id });

  return {
    approve: () => decide('approve'),
    sendBack: () => decide('return'),

    /** The inspector resubmits on a device of their own, which may have raised the revision more than once. */
    async editElsewhere() {
      const summary = await pickInspection('status=returned');
      if (!summary) return;
      const inspection = await admin.get(`/inspections/${summary.id}`);
      const author = people.find(({ member }) => member.user_id === inspection.inspector_id);
      await author.request(
        'PUT',
        `/inspections/${summary.id}`,
        asSent({ ...inspection, faults: [] }, inspection.revision + dice.pick([1, 2])),
      );
    },

    administer: () =>
      dice.pick([
        (machine) => admin.post(`/machines/${machine.id}/${dice.pick(['retire', 'restore'])}`),
        (machine) => place(machine, dice.pick([site, site, otherSite]).id),
        (machine) =>
          admin.put(`/machines/${machine.id}/items`, {
            kind: 'pre_use',
            items: [{ id: dice.id(), text: 'Horn', answer: 'okng' }],
          }),
        () => setSites(dice.pick(people), dice.chance(0.5) ? [otherSite.id] : [site.id, otherSite.id]),
      ])(dice.pick(machines)),

    async restoreAccess() {
      for (const person of people) await setSites(person, [site.id, otherSite.id]);
    },
  };
}
