import { useMutation, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { api } from '../api/client.js';
import { onTokenChange, readToken, writeToken } from '../api/token.js';

export const useToken = () => useSyncExternalStore(onTokenChange, readToken);

const useSignInThrough = (path) =>
  useMutation({ mutationFn: (body) => api.post(path, body), onSuccess: ({ token }) => writeToken(token) });

export const useSignIn = () => useSignInThrough('/auth/login');

export const useSetUp = () => useSignInThrough('/setup');

export const useAcceptInvitation = () => useSignInThrough('/invitations/accept');

export const useInvitation = (code) =>
  useQuery({
    queryKey: ['invitation', code],
    queryFn: () => api.post('/invitations/lookup', { code }),
    staleTime: Infinity,
  });

/** `{member, organization, sites}` */
export const useAccount = () => useQuery({ queryKey: ['me'], queryFn: () => api.get('/me') });

/** This browser forgets the token even when the server can't be told. */
export const useSignOut = () =>
  useMutation({ mutationFn: () => api.post('/auth/logout'), onSettled: () => writeToken(null) });
