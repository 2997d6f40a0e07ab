import { useEffect } from 'react';
import { Navigate, Outlet, useOutletContext, useParams } from 'react-router';
import { NotFoundPage } from '../../pages/ProblemPages.jsx';
import { SideMenu } from './SideMenu.jsx';
import { TopBar } from './TopBar.jsx';

const LAST_SITE_KEY = 'eqi.web.site';

export function FirstSite() {
  const { sites } = useOutletContext();
  const lastId = localStorage.getItem(LAST_SITE_KEY);
  const site = sites.find(({ id }) => id === lastId) ?? sites.find(({ active }) => active) ?? sites[0];
  return <Navigate to={`/sites/${site.id}`} replace />;
}

export function SiteShell() {
  const { member, organization, sites } = useOutletContext();
  const { siteId } = useParams();
  const site = sites.find(({ id }) => id === siteId);
  useEffect(() => {
    if (site) localStorage.setItem(LAST_SITE_KEY, site.id);
  }, [site]);

  if (!site) {
    return (
      <NotFoundPage>That site is not one of yours. Ask your administrator to add you to it.</NotFoundPage>
    );
  }
  return (
    <div className="shell">
      <SideMenu organization={organization} />
      <TopBar site={site} sites={sites} member={member} />
      <main key={site.id}>
        <Outlet context={{ site, sites, member }} />
      </main>
    </div>
  );
}
