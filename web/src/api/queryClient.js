import { QueryClient } from '@tanstack/react-query';
import { onTokenChange } from './token.js';

// By default a request made offline waits in silence. Here it fails, so that the page can say so.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

// The next person to sign in must not see what the last one loaded.
onTokenChange(() => queryClient.removeQueries());
