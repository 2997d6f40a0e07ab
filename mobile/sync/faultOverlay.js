// A fault only ever gains reports, corrections and closures. So the download, the replies and the queue
// merge as a union, and it doesn't matter which of them is the newest.
import { buildFault, byUrgency, faultIdOf } from '@eqi/core/faults';
import { isUnsent } from '../database/records.js';
import { byId, groupBy } from './siteIndex.js';

/** The first of each id wins. */
const union = (rows) => [...groupBy(rows, (row) => row.id).values()].map(([first]) => first);

const photosOf = (report) =>
  report.photo_ids.map((id) => ({ id, uploaded: false, owner_kind: 'fault', owner_id: report.id }));

/** A report from the queue or a draft, in the shape that the server gives. */
export const localReport = (report, member, extra) => ({
  repeats_id: null,
  ...report,
  comment: report.comment ?? '',
  photo_ids: report.photo_ids ?? [],
  reported_by: member?.user_id,
  reported_by_name: member?.display_name,
  ...extra,
});

function mergeFault({ stored, reports, queuedCorrections, sentPhotoIds, machineOf }) {
  const all = (name) => stored.flatMap((fault) => fault[name]);
  const fault = buildFault({
    reports: union([...all('reports'), ...reports]),
    corrections: union(all('corrections')),
    closures: union(all('closures')),
  });
  const photos = [...groupBy([...all('photos'), ...reports.flatMap(photosOf)], (photo) => photo.id).values()];
  return {
    ...fault,
    machine: stored[0]?.machine ?? machineOf(fault.machine_id),
    photos: photos.map((copies) => ({
      ...copies[0],
      uploaded: sentPhotoIds.has(copies[0].id) || copies.some((photo) => photo.uploaded),
    })),
    queued_corrections: queuedCorrections.filter(
      ({ id }) => !fault.corrections.some((sent) => sent.id === id),
    ),
  };
}

/** One fault out of what the server last sent and what this phone knows of it. */
export const joinCopies = (fetched, local) =>
  mergeFault({
    stored: [fetched, local],
    reports: [],
    queuedCorrections: local.queued_corrections,
    sentPhotoIds: new Set(),
  });

/** `entries` are the steps that the download doesn't include; `heldReports` are not in this user's queue. */
export function overlayFaults({ index, entries, heldReports, member }) {
  const isHere = (row) => index.machines.has(row.machine_id) || row.site_id === index.snapshot.site.id;
  const here = entries.filter(({ record }) => isHere(record));
  const steps = here.map(({ step }) => step);
  const unsentBodies = (type) =>
    steps.filter((step) => step.type === type && isUnsent(step)).map(({ body }) => body);

  const replied = steps.flatMap(({ reply }) => reply?.fault ?? reply?.faults ?? []);
  const stored = groupBy([...index.snapshot.faults, ...replied], (fault) => fault.id);
  const queued = unsentBodies('report').map((report) => localReport(report, member, { queued: true }));
  const local = groupBy([...queued, ...heldReports.filter(isHere)], faultIdOf);
  const corrections = groupBy(unsentBodies('correction'), (correction) => correction.fault_id);
  const sentPhotoIds = new Set(
    steps.filter((step) => step.type === 'photo' && step.reply).map(({ id }) => id),
  );
  const machineOf = (id) =>
    index.machines.get(id) ?? here.find(({ record }) => record.machine_id === id)?.record.machine;
  const touched = new Set([
    ...here.map(({ record }) => record.machine_id),
    ...heldReports.map((row) => row.machine_id),
  ]);

  function faultOf(id, exceptDraftId) {
    const reports = (local.get(id) ?? []).filter(
      (report) => !exceptDraftId || report.draft_id !== exceptDraftId,
    );
    const copies = stored.get(id) ?? [];
    if (copies.length + reports.length === 0) return [];
    if (reports.length === 0 && !touched.has(copies[0].machine_id))
      return { ...copies[0], queued_corrections: [] };
    const queuedCorrections = corrections.get(id) ?? [];
    return mergeFault({ stored: copies, reports, queuedCorrections, sentPhotoIds, machineOf });
  }

  const openOf = (faults) => faults.filter((fault) => fault.status === 'open').sort(byUrgency);
  const faults = byId([...new Set([...stored.keys(), ...local.keys()])].flatMap((id) => faultOf(id)));
  const openFaults = openOf([...faults.values()]);
  const byMachine = groupBy(openFaults, (fault) => fault.machine_id);
  return {
    openFaults,
    faultById: (id) => faults.get(id),
    faultsOf(machineId, { exceptDraftId } = {}) {
      const open = byMachine.get(machineId) ?? [];
      return exceptDraftId ? openOf(open.flatMap((fault) => faultOf(fault.id, exceptDraftId))) : open;
    },
  };
}
