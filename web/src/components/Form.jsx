import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { ActionButton } from './ActionButton.jsx';
import { ErrorAlert } from './ErrorAlert.jsx';

/** Checks its fields against the schema that the server uses, then hands them to a mutation. */
export function Form({ schema, defaults, mutation, submitLabel, submitClass, children }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: defaults });
  const submit = form.handleSubmit((values) => mutation.isPending || mutation.mutate(values));
  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={submit}>
        {children}
        <ErrorAlert error={mutation.error} />
        <ActionButton type="submit" className={submitClass} busy={mutation.isPending}>
          {submitLabel}
        </ActionButton>
      </form>
    </FormProvider>
  );
}
