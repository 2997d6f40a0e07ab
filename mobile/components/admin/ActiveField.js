import { useController } from 'react-hook-form';
import { Checkbox } from '../Form/Checkbox.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';

/** A form's `active` value. `hint` says what deactivating does. */
export function ActiveField({ control, hint }) {
  const { field } = useController({ control, name: 'active' });
  return (
    <Card>
      <Checkbox label="Active" checked={field.value} onChange={field.onChange} />
      <Text variant="hint">{hint}</Text>
    </Card>
  );
}
