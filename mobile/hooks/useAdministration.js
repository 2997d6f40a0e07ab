// Administration needs a connection: it reads from the server and writes straight to it, with no queue.
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useSession } from '../context/SessionContext.js';
import { useWorkspace } from '../context/WorkspaceContext.js';
import { useLeaveGuard } from './useLeaveGuard.js';

const CHANGEABLE = 'administration';

/** The server's answer at `path`, read again after each change. `isFixed` marks one that no change touches. */
export function useServerData(path, { isFixed = false } = {}) {
  const { api } = useSession();
  return useQuery({
    queryKey: isFixed ? [path] : [CHANGEABLE, path],
    queryFn: async () => (await api.get(path)).data,
    // An editor must not start from what an earlier visit saw.
    ...(isFixed ? { staleTime: Infinity } : { gcTime: 0 }),
  });
}

/** A mutation for `send(api, values)`, which ends only once the phone's lists show the change. */
export function useChange(send) {
  const { api } = useSession();
  const workspace = useWorkspace();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: async (values) => (await send(api, values)).data,
    onSuccess: () =>
      Promise.all([workspace.refresh(), queries.invalidateQueries({ queryKey: [CHANGEABLE] })]),
  });
}

/**
 * A form that saves through `send(api, values)`. `refusals` maps the server's error codes to the fields
 * that they are about, and any other failure is `error`. `onSaved(reply, goBack)` follows a save.
 */
export function useEditor({ schema, defaultValues, send, refusals = {}, onSaved }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const { isDirty, errors } = form.formState;
  const change = useChange(send);
  const goBack = useLeaveGuard(isDirty);

  function save(values) {
    const sent = structuredClone(form.getValues());
    change.mutate(values, {
      onSuccess(reply) {
        // What was typed during the save stays, and counts as unsaved.
        form.reset(sent, { keepValues: true });
        onSaved?.(reply, goBack);
      },
      onError({ code, message }) {
        if (refusals[code]) form.setError(refusals[code], { message }, { shouldFocus: true });
      },
    });
  }

  return {
    form,
    isDirty,
    isInvalid: Object.keys(errors).length > 0,
    isSaving: change.isPending,
    isSaved: change.isSuccess && !isDirty,
    error: refusals[change.error?.code] ? null : change.error,
    submit: () => form.handleSubmit(save)(),
  };
}
