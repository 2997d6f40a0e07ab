import { ROLE_NAMES } from '@eqi/core/words';
import { useController } from 'react-hook-form';
import { Checkbox } from '../Form/Checkbox.js';
import { FieldError } from '../Form/TextField.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';

const ROLES = Object.entries(ROLE_NAMES);

export const describeRoles = (roles) =>
  ROLES.flatMap(([role, name]) => (roles.includes(role) ? name : [])).join(', ');

function Choices({ control, name, heading, hint, options }) {
  const { field, fieldState } = useController({ control, name });
  const set = (value, isOn) =>
    field.onChange(isOn ? [...field.value, value] : field.value.filter((other) => other !== value));
  return (
    <Card heading={heading} role="group" aria-label={heading}>
      {hint ? <Text variant="hint">{hint}</Text> : null}
      {options.map(([value, label]) => (
        <Checkbox
          key={value}
          label={label}
          checked={field.value.includes(value)}
          onChange={(isOn) => set(value, isOn)}
        />
      ))}
      <FieldError message={fieldState.error?.message} />
    </Card>
  );
}

/** The roles and sites of a member or an invitation. */
export function AccessFields({ control, sites }) {
  const siteOptions = sites.map(({ id, name, active }) => [id, active ? name : `${name} (deactivated)`]);
  return (
    <>
      <Choices
        control={control}
        name="roles"
        heading="Roles"
        hint="No role includes another. Everyone can report a fault."
        options={ROLES}
      />
      <Choices control={control} name="site_ids" heading="Sites" options={siteOptions} />
    </>
  );
}
