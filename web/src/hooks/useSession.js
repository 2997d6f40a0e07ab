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
