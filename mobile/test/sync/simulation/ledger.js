// What the workers of one simulation did, and the checks that the server ends up holding all of it.
import assert from 'node:assert/strict';
import { counts } from '@eqi/core/inspections';
import { essenceOf } from '../support/work.js';

const fingerprint = (answers) => JSON.stringify(essenceOf(answers));

export function createLedger() {
  const versions = new Map();
  const reports = new Map();
  const corrections = new Map();
  const failures = [];

  const isCorrected = ({ id }) => [...corrections.values()].some(({ covers }) => covers.includes(id));

  async function checkInspections(admin, siteId, stuck) {
    const { items } = await admin.get(`/sites/${siteId}/inspections?limit=200`);
    const ids = new Set([...versions.values()].map(({ id }) => id));
    assert.deepEqual(items.map(({ id }) => id).sort(), [...ids].sort(), 'Each inspection is stored once');
    const slots = items.filter(counts).map((row) => `${row.machine_id} ${row.kind} ${row.period}`);
    assert.equal(new Set(slots).size, slots.length, 'One record counts for each machine and period');

    const kept = new Set();
    for (const id of ids) {
      const { answers, trail } = await admin.get(`/inspections/${id}`);
      for (const each of [answers, ...trail.flatMap((entry) => (entry.answers ? [entry.answers] : []))])
        kept.add(fingerprint(each));
    }
    // Only an edit that met another edit may stay on a phone, and then whole.
    for (const { item, inspection } of stuck) {
      const wasEdited = [inspection, ...items].some((row) => row?.id === item.id && row.revision > 1);
      assert.ok(
        item.state === 'conflict' && item.reason && wasEdited,
        `Still queued: ${JSON.stringify(item)}`,
      );
      kept.add(fingerprint(inspection.answers));
    }
    for (const [print, { id }] of versions)
      assert.ok(kept.has(print), `A version of inspection ${id} is lost`);
  }

  async function checkFaults(admin, siteIds, machines) {
    const pages = await Promise.all(siteIds.map((id) => admin.get(`/sites/${id}/faults?limit=200`)));
    const faults = [
      ...new Map(pages.flatMap((page) => page.items).map((fault) => [fault.id, fault])).values(),
    ];
    const storedIds = (name, isThere = () => true) =>
      faults.flatMap((fault) => fault[name].filter(isThere).map(({ id }) => id)).sort();
    const photoIds = [...reports.values(), ...corrections.values()].flatMap((entry) => entry.photo_ids);
    assert.deepEqual(storedIds('reports'), [...reports.keys()].sort(), 'Each report is stored once');
    assert.deepEqual(
      storedIds('corrections'),
      [...corrections.keys()].sort(),
      'Each correction is stored once',
    );
    assert.deepEqual(
      storedIds('photos', (photo) => photo.uploaded),
      photoIds.sort(),
      'Each photo is stored',
    );

    const stops = [...reports.values()].filter(
      (report) => report.severity === 'stop_use' && !isCorrected(report),
    );
    for (const { id, status } of machines.filter((machine) => machine.status !== 'retired')) {
      const expected = stops.some((report) => report.machine_id === id) ? 'out_of_service' : 'active';
      assert.equal(status, expected, `Machine ${id} follows its stop-use reports`);
    }
  }

  return {
    failures,
    fail: (error) => failures.push(error),
    checkInspections,
    checkFaults,
    tally: () => ({ inspections: versions.size, reports: reports.size, corrections: corrections.size }),

    promise(type, work, by) {
      if (type === 'correction') corrections.set(work.id, work);
      if (type === 'inspection') versions.set(fingerprint(work.answers), work);
      for (const report of { inspection: work.faults, report: [work] }[type] ?? []) {
        reports.set(report.id, { ...report, machine_id: work.machine_id, ...by });
      }
    },

    uncorrectedStops: (phone, person) =>
      [...reports.values()].filter(
        (report) =>
          report.phone === phone &&
          report.person === person &&
          report.severity === 'stop_use' &&
          !isCorrected(report),
      ),
  };
}
