import { MIN_PASSWORD_CHARACTERS } from '@eqi/core/limits';
import { useState } from 'react';
import { Field } from './Field.jsx';

/** The name, email and password of a new account. `emailFixed` is for an invited address. */
export function NewAccountFields({ emailFixed }) {
  const [shown, setShown] = useState(false);
  return (
    <>
      <Field
        name="display_name"
        label="Your name"
        autoComplete="name"
        hint="As it should appear on records."
      />
      <Field name="email" label="Email" type="email" autoComplete="username" readOnly={emailFixed} />
      <Field
        name="password"
        label="Password"
        type={shown ? 'text' : 'password'}
        autoComplete="new-password"
        autoCapitalize="none"
        spellCheck={false}
        hint={`At least ${MIN_PASSWORD_CHARACTERS} characters.`}
      />
      <label className="tick mb-2">
        <input
          type="checkbox"
          className="form-check-input"
          checked={shown}
          onChange={() => setShown(!shown)}
        />
        Show what I type
      </label>
    </>
  );
}
