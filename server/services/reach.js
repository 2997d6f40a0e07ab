// What a member can reach. Another organisation's things are as good as unknown; those of a site that
// the member does not hold are refused as such.
import { holdsSite } from '@eqi/core/permissions';
import { findMachine } from '../data/machines.js';
import { findSite } from '../data/sites.js';
import { ApiError, notFound } from '../errors.js';

export function requireOwn(member, found, what) {
  if (found?.org_id !== member.org_id) throw notFound(what);
  return found;
}

export function requireAnySite(member, siteIds) {
  if (!siteIds.some((id) => holdsSite(member, id))) throw new ApiError('site_not_held');
}

const reacher = (what, find, sitesOf) => async (db, member, id) => {
  const found = requireOwn(member, await find(db, id), what);
  requireAnySite(member, sitesOf(found));
  return found;
};

export const reachSite = reacher('site', findSite, (site) => [site.id]);

export const reachMachine = reacher('machine', findMachine, (machine) => [machine.site_id]);
