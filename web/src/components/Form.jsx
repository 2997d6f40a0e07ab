import { zodResolver } from '@hookform/resolvers/zod';
import { FormProvider, useForm } from 'react-hook-form';
import { ActionButton } from './ActionButton.jsx';
import { ErrorAlert } from './ErrorAlert.jsx';

/** Checks its fields against the schema that the server uses, then hands them to a mutation. */
export function Form({
  schema,
  defaults,
  mutation,
  submitLabel,
  submitClass,
  savedLabel,
  warnUnsaved,
  children,
}) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: defaults });
  const { isDirty } = form.formState;

  function save(values) {
    if (mutation.isPending) return;
    const typed = form.getValues();
    // What was typed during the save stays, and counts as unsaved.
    const markSaved = () => form.reset(typed, { keepValues: true });
    mutation.mutate(values, { onSuccess: markSaved });
  }
  return (
    <FormProvider {...form}>
      <form noValidate onSubmit={form.handleSubmit(save)} data-unsaved={warnUnsaved && isDirty}>
        {children}
        <ErrorAlert error={mutation.error} />
        <ActionButton type="submit" className={submitClass} busy={mutation.isPending}>
          {submitLabel}
        </ActionButton>
        {savedLabel && (
          <span role="status" className="ms-3 text-success">
            {mutation.isSuccess && !isDirty && savedLabel}
          </span>
        )}
      </form>
    </FormProvider>
  );
}
