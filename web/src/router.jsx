import { createBrowserRouter } from 'react-router';
import { SignedIn } from './components/shell/SignedIn.jsx';
import { FirstSite, SiteShell } from './components/shell/SiteShell.jsx';
import { FaultPage } from './pages/FaultPage.jsx';
import { FaultsPage } from './pages/FaultsPage.jsx';
import { FormsPage } from './pages/FormsPage.jsx';
import { InspectionPage } from './pages/InspectionPage.jsx';
import { InspectionsPage } from './pages/InspectionsPage.jsx';
import { InvitePage } from './pages/InvitePage.jsx';
import { MachinesPage } from './pages/MachinesPage.jsx';
import { CrashPage, NotFoundPage } from './pages/ProblemPages.jsx';
import { SetupPage } from './pages/SetupPage.jsx';
import { TodayPage } from './pages/TodayPage.jsx';

const sitePages = [
  { index: true, Component: TodayPage },
  { path: 'machines', Component: MachinesPage },
  { path: 'inspections', Component: InspectionsPage },
  { path: 'inspections/:id', Component: InspectionPage },
  { path: 'faults', Component: FaultsPage },
  { path: 'faults/:id', Component: FaultPage },
  { path: 'forms', Component: FormsPage },
];

export const router = createBrowserRouter([
  {
    ErrorBoundary: CrashPage,
    children: [
      { path: 'setup', Component: SetupPage },
      { path: 'invite', Component: InvitePage },
      {
        Component: SignedIn,
        children: [
          { index: true, Component: FirstSite },
          { path: 'sites/:siteId', Component: SiteShell, children: sitePages },
        ],
      },
      { path: '*', Component: NotFoundPage },
    ],
  },
]);
