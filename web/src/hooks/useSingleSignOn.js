import { signOnAnswerIn } from '@eqi/core/addresses';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLocation, useNavigate } from 'react-router';
import { api } from '../api/client.js';
import { writeToken } from '../api/token.js';

const KEY = 'eqi.web.sign-on';

async function leaveForProvider() {
  const { url, secret } = await api.post('/auth/sso/start', { app: 'web' });
  sessionStorage.setItem(KEY, JSON.stringify({ secret, page: location.pathname + location.search }));
  location.assign(url);
}

/** Starts single sign-on, and finishes it on the page load that follows, at the page that was asked for. */
export function useSingleSignOn() {
  const navigate = useNavigate();
  const answer = signOnAnswerIn(useLocation().hash);
  const options = useQuery({ queryKey: ['sign-in-options'], queryFn: () => api.get('/auth/options') });
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (proof) =>
      proof ? writeToken((await api.post('/auth/sso/finish', proof)).token) : leaveForProvider(),
  });

  useEffect(() => {
    if (answer === null) return;
    const { secret = '', page = '/' } = JSON.parse(sessionStorage.getItem(KEY)) ?? {};
    sessionStorage.removeItem(KEY);
    navigate(page, { replace: true });
    mutate({ answer, secret });
  }, [answer, mutate, navigate]);

  return { isOffered: Boolean(options.data?.sso), start: () => mutate(), isPending, error };
}
