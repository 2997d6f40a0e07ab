import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { createClient } from '../api/client.js';
import { useSession } from '../context/SessionContext.js';
import { SIGN_ON_APP, takeReturn, visitProvider } from '../device/signOn';
import { Button } from './ui/Button.js';
import { ErrorNotice } from './ui/Notice.js';

/** The single sign-on button, if `server` offers it. */
export function SingleSignOn({ server }) {
  const { begin } = useSession();
  const api = useMemo(() => createClient({ server }), [server]);
  const options = useQuery({
    queryKey: ['sign-in-options', server],
    queryFn: async () => (await api.get('/auth/options')).data,
    // Until the server has answered once, since the app may have started with no signal.
    refetchInterval: ({ state }) => (state.data ? false : 15_000),
  });
  const { mutate, isPending, error } = useMutation({
    async mutationFn(returned) {
      const proof =
        returned ?? (await visitProvider((await api.post('/auth/sso/start', { app: SIGN_ON_APP })).data));
      if (proof) await begin(server, (await api.post('/auth/sso/finish', proof)).data);
    },
  });

  useEffect(() => {
    const returned = takeReturn();
    if (returned) mutate(returned);
  }, [mutate]);

  return (
    <>
      {options.data?.sso ? (
        <Button
          label="Use single sign-on"
          icon="key-outline"
          variant="outline"
          busy={isPending}
          onPress={() => mutate()}
        />
      ) : null}
      <ErrorNotice error={error} />
    </>
  );
}
