import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSession } from '../context/SessionContext.js';
import { useSiteView, useWorkspace, useWorkspaceState } from '../context/WorkspaceContext.js';
import { laterOf } from '../sync/inspectionOverlay.js';

export const inspectionKey = (id) => ['inspection', id];

function useCopyOnPhone(id) {
  const workspace = useWorkspace();
  const view = useSiteView();
  const [copy, setCopy] = useState();
  useEffect(() => {
    workspace.findInspection(id).then(setCopy);
  }, [workspace, view, id]);
  return copy;
}

function combine(onPhone, onServer) {
  if (!onPhone || !onServer) return onPhone ?? onServer;
  const superseded_by = onServer.superseded_by ?? onPhone.superseded_by;
  if (laterOf(onPhone, onServer) === onServer) return { ...onServer, superseded_by };
  // The answers of another revision would be the wrong ones.
  const answers = onPhone.answers ?? (onPhone.revision === onServer.revision ? onServer.answers : undefined);
  return { ...onServer, ...onPhone, answers, superseded_by, trail: onServer.trail };
}

/**
 * An inspection as a query's `{data, error, refetch}`: the phone's own copy at once, then the server's.
 * `data` has no `answers` while only its summary is known.
 */
export function useInspection(id) {
  const { api } = useSession();
  const onPhone = useCopyOnPhone(id);
  const isUnsent = useWorkspaceState((state) => state.unsentIds.has(id));
  const isFocused = useIsFocused();
  const { data, error, refetch } = useQuery({
    queryKey: inspectionKey(id),
    queryFn: async ({ signal }) => (await api.get(`/inspections/${encodeURIComponent(id)}`, { signal })).data,
    enabled: isFocused && !isUnsent,
  });

  // The site's download can bring news of it while it is open.
  const isBehind = !isUnsent && data !== undefined && laterOf(onPhone, data) !== data;
  useEffect(() => {
    if (isBehind) refetch();
  }, [isBehind, refetch]);

  return { data: combine(onPhone, data), error: isUnsent ? null : error, refetch };
}

/** The time zone of the site where an inspection was made, which its machine may since have left. */
export function useTimeZoneOf({ site_id }) {
  const { site } = useSiteView();
  return useWorkspaceState(({ sites }) => (sites.find(({ id }) => id === site_id) ?? site).time_zone);
}
