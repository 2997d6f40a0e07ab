// What a member can reach. Another organisation's things are as good as unknown; those of a site that
// the member does not hold are refused as such.
import { can, holdsSite, roleFor } from '@eqi/core/permissions';
import { ROLE_NAMES } from '@eqi/core/words';
import { findCorrection } from '../data/corrections.js';
import { findFault } from '../data/faults.js';
import { findInspection } from '../data/inspections.js';
import { findMachine } from '../data/machines.js';
import { findPhoto } from '../data/photos.js';
import { findReports } from '../data/reports.js';
import { findSite } from '../data/sites.js';
import { ApiError, notFound } from '../errors.js';

export function requireRole(member, action) {
  if (can(member, action)) return;
  throw new ApiError(
    'role_not_held',
    `This needs the ${ROLE_NAMES[roleFor(action)]} role. Ask your administrator.`,
  );
}

export function requireOwn(member, found, what) {
  if (found?.org_id !== member.org_id) throw notFound(what);
  return found;
}

export function requireAnySite(member, siteIds) {
  if (!siteIds.some((id) => holdsSite(member, id))) throw new ApiError('site_not_held');
}

/** A record names a machine and a site at which that machine is, or once was. */
export function requireFilingPlace(member, { machine, timeZone, wasAtSite }) {
  requireOwn(member, machine, 'machine');
  if (!timeZone) throw notFound('site');
  if (wasAtSite) return;
  requireAnySite(member, [machine.site_id]);
  throw new ApiError('invalid', `${machine.mgmt_no} has never been at that site.`);
}

const reacher = (what, find, sitesOf) => async (db, member, id) => {
  const found = requireOwn(member, await find(db, id), what);
  requireAnySite(member, sitesOf(found));
  return found;
};

export const reachSite = reacher('site', findSite, (site) => [site.id]);

export const reachMachine = reacher('machine', findMachine, (machine) => [machine.site_id]);

export const reachInspection = reacher('inspection', findInspection, (inspection) => [inspection.site_id]);

/** A fault belongs to the sites where it was reported, and goes with its machine. */
export const reachFault = reacher('fault', findFault, (fault) => [
  fault.machine_site_id,
  ...fault.reports.map((report) => report.site_id),
]);

/** The report or correction that a photo is for, once it has arrived. */
export const findPhotoOwner = async (db, { owner_kind, owner_id }) =>
  owner_kind === 'fault' ? (await findReports(db, [owner_id]))[0] : findCorrection(db, owner_id);

/** A photo is seen by those who see its owner. Until that arrives, it is only its sender's. */
export async function reachPhoto(db, member, id) {
  const photo = requireOwn(member, await findPhoto(db, id), 'photo');
  if (photo.owner_kind === 'machine') {
    await reachMachine(db, member, photo.owner_id);
    return photo;
  }
  const owner = await findPhotoOwner(db, photo);
  if (owner?.reported_by === photo.uploaded_by) await reachFault(db, member, owner.fault_id);
  else if (photo.uploaded_by !== member.user_id) throw notFound('photo');
  return photo;
}
