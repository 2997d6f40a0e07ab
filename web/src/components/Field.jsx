import { useId } from 'react';
import { get, useFormContext } from 'react-hook-form';

/** A labelled input of the surrounding `Form`, with its hint and its error. */
export function Field({ name, label, hint, as: Control = 'input', ...props }) {
  const { register, formState } = useFormContext();
  const id = useId();
  const error = get(formState.errors, name)?.message;
  return (
    <div className="mb-3">
      <label className="form-label" htmlFor={id}>
        {label}
      </label>
      <Control
        id={id}
        className={`${Control === 'select' ? 'form-select' : 'form-control'}${error ? ' is-invalid' : ''}`}
        aria-invalid={Boolean(error)}
        aria-describedby={`${id}-note`}
        {...props}
        {...register(name)}
      />
      <div id={`${id}-note`} className={error ? 'invalid-feedback' : 'form-text'}>
        {error ?? hint}
      </div>
    </div>
  );
}
