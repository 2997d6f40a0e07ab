import { useMutation, useQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { api } from '../api/client.js';
import { signInToPhoneApp } from '../api/phoneApp.js';
import { onTokenChange, readToken, writeToken } from '../api/token.js';

export const useToken = () => useSyncExternalStore(onTokenChange, readToken);

const useSignInThrough = (path, andThen) =>
  useMutation({
    mutationFn: (body) => api.post(path, body),
    onSuccess(session) {
      writeToken(session.token);
      andThen?.(session);
    },
  });

export const useSignIn = () => useSignInThrough('/auth/login');

/** The first thing to do in a new organisation is to add a machine, which is done in the phone app. */
export const useSetUp = () =>
  useSignInThrough('/setup', (session) => {
    signInToPhoneApp(session);
    window.location.replace('/app/');
  });

export const useAcceptInvitation = () => useSignInThrough('/invitations/accept', signInToPhoneApp);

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
