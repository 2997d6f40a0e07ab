import { showInvitationLink } from '../components/admin/InvitationLink.js';
import { useSiteView } from '../context/WorkspaceContext.js';

/** A `send` for `useChange` or `useEditor` that makes a link and shows it, even if its screen has gone by then. */
export function useLinkSender() {
  const { time_zone } = useSiteView().site;
  return async (api, { email, roles, site_ids }) => {
    const reply = await api.post('/invitations', { email, roles, site_ids });
    showInvitationLink(reply.data, time_zone);
    return reply;
  };
}
