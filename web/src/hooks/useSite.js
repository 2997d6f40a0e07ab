import { formatDateTime } from '@eqi/core/periods';
import { useOutletContext } from 'react-router';

/** `{site, sites, member}`, for the pages inside the shell. */
export const useSite = () => useOutletContext();

/** Turns "faults/ID" into that page's address at the open site. */
export function useSitePath() {
  const { site } = useSite();
  return (path) => `/sites/${site.id}/${path}`;
}

/** Formats a time as the site's clocks showed it. A record made elsewhere gives its own site's id. */
export function useSiteTime() {
  const { site, sites } = useSite();
  return (time, siteId) => formatDateTime(time, (sites.find(({ id }) => id === siteId) ?? site).time_zone);
}
