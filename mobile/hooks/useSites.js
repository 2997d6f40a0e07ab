import { can } from '@eqi/core/permissions';
import { useEffect } from 'react';
import { useSession } from '../context/SessionContext.js';
import { useMember, useWorkspace, useWorkspaceState } from '../context/WorkspaceContext.js';

/** The sites that the user can work at. An admin left with none active can still get in to bring one back. */
export function useSites() {
  const member = useMember();
  const sites = useWorkspaceState((state) => state.sites);
  const active = sites.filter((site) => site.active);
  return active.length === 0 && can(member, 'administer') ? sites : active;
}

/** Whether Site Select must come before Home. A user's only site is chosen for them. */
export function useMustChooseSite() {
  const { isNew, settle } = useSession();
  const workspace = useWorkspace();
  const siteId = useWorkspaceState((state) => state.siteId);
  const sites = useSites();
  const onlySiteId = sites.length === 1 ? sites[0].id : null;

  useEffect(() => {
    if (!onlySiteId) return;
    if (onlySiteId !== siteId) workspace.selectSite(onlySiteId);
    if (isNew) settle();
  }, [onlySiteId, siteId, isNew, settle, workspace]);

  return !onlySiteId && (isNew || !sites.some((site) => site.id === siteId));
}
