import AsyncStorage from '@react-native-async-storage/async-storage';
import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { createClient } from '../api/client.js';
import { readLastSignIn, saveLastSignIn } from '../database/signIn.js';
import { readToken, removeToken, saveToken } from '../device/token';

const SessionContext = createContext(null);

export const useSession = () => useContext(SessionContext);

/**
 * Who is signed in. `account` is `{server, member, sites}` and stays after signing out; `api` is there only
 * while signed in. `ended` says that the server ended the sign-in, and `isNew` that no site is chosen since.
 */
export function SessionProvider({ children }) {
  const [state, setState] = useState(null);

  useEffect(() => {
    // A keychain that was restored from another phone can't be read, which is the same as signed out.
    Promise.all([readLastSignIn(AsyncStorage), readToken().catch(() => null)]).then(([account, token]) =>
      setState({ account, token: account && token }),
    );
  }, []);

  const { account, token } = state ?? {};
  const connection = useMemo(() => {
    if (!token) return {};
    async function end(ended) {
      setState((current) => (current.token === token ? { account: current.account, ended } : current));
      // Another tab may have signed in since.
      if ((await readToken()) === token) await removeToken();
    }
    const api = createClient({ server: account.server, token, onSignInEnded: () => end(true) });
    return {
      api,
      token,
      async signOut() {
        await end(false);
        // With no signal the phone still forgets the token, and the server lets it lapse.
        await api.post('/auth/logout').catch(() => {});
      },
    };
  }, [account, token]);

  const session = useMemo(
    () => ({
      ...state,
      ...connection,
      /** Takes the server's answer to any way of signing in. */
      async begin(server, { token: newToken, member, sites }) {
        // In this order, a kill never leaves one user's token with another's records.
        await removeToken();
        await saveLastSignIn(AsyncStorage, { server, member, sites });
        await saveToken(newToken);
        setState({ account: { server, member, sites }, token: newToken, isNew: true });
      },
      settle: () => setState((current) => ({ ...current, isNew: false })),
    }),
    [state, connection],
  );

  return state && <SessionContext value={session}>{children}</SessionContext>;
}
