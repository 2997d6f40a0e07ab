import { NavLink } from 'react-router';
import { Brand } from '../Brand.jsx';

export function SideMenu({ organization }) {
  return (
    <nav className="side-menu" aria-label="Main">
      <Brand />
      <p className="organization">{organization.name}</p>
      <div className="side-links">
        <NavLink to="." end>
          Today
        </NavLink>
        <NavLink to="machines">Machines</NavLink>
        <NavLink to="inspections">Inspections</NavLink>
        <NavLink to="faults">Faults</NavLink>
        <NavLink to="forms">Forms</NavLink>
        <a href="/app/" className="to-phone-app">
          Phone app
        </a>
      </div>
    </nav>
  );
}
