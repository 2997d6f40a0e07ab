import { createBrowserRouter } from 'react-router';
import { InvitePage } from './pages/InvitePage.jsx';
import { SetupPage } from './pages/SetupPage.jsx';
import { SignInPage } from './pages/SignInPage.jsx';

export const router = createBrowserRouter([
  { path: '/setup', Component: SetupPage },
  { path: '/invite', Component: InvitePage },
  { path: '*', Component: SignInPage },
]);
