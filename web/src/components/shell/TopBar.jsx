import { useMatch, useNavigate } from 'react-router';
import { useFilters } from '../../hooks/useFilters.js';
import { useSignOut } from '../../hooks/useSession.js';
import { mayDiscardText } from '../../hooks/useUnsavedWarning.js';
import { ActionButton } from '../ActionButton.jsx';

export function TopBar({ site, sites, member }) {
  const navigate = useNavigate();
  const signOut = useSignOut();
  const section = useMatch('/sites/:siteId/:section/*')?.params.section ?? '';
  // A machine and a page of results belong to one site. The other filters carry over.
  const { machine_id, cursor, ...filters } = useFilters();
  const switchSite = (id) =>
    navigate({ pathname: `/sites/${id}/${section}`, search: new URLSearchParams(filters).toString() });

  return (
    <header className="top-bar">
      <label htmlFor="site" className="form-label text-nowrap mb-0">
        Site
      </label>
      <select
        id="site"
        className="form-select"
        value={site.id}
        onChange={(event) => switchSite(event.target.value)}
      >
        {sites.map(({ id, name, active }) => (
          <option key={id} value={id}>
            {active ? name : `${name} (inactive)`}
          </option>
        ))}
      </select>
      <span className="small text-body-secondary text-nowrap d-none d-lg-inline">
        Times in {site.time_zone}
      </span>
      <span className="ms-auto text-truncate d-none d-sm-inline">{member.display_name}</span>
      <ActionButton
        className="btn-outline-primary btn-sm text-nowrap"
        busy={signOut.isPending}
        onClick={() => mayDiscardText() && signOut.mutate()}
      >
        Sign out
      </ActionButton>
    </header>
  );
}
