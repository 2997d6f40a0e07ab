import { Outlet, ScrollRestoration } from 'react-router';
import { useAccount, useToken } from '../../hooks/useSession.js';
import { SignInPage } from '../../pages/SignInPage.jsx';
import { CardPage } from '../CardPage.jsx';
import { Loaded } from '../Loaded.jsx';

function WithAccount() {
  const account = useAccount();
  if (account.data) return <Outlet context={account.data} />;
  return (
    <CardPage title="Opening your sites">
      <Loaded query={account} />
    </CardPage>
  );
}

/** Sign in takes the place of the page that was asked for, so a shared link survives it. */
export function SignedIn() {
  const token = useToken();
  return (
    <>
      {token ? <WithAccount key={token} /> : <SignInPage />}
      <ScrollRestoration />
    </>
  );
}
