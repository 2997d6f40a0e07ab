import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { useSiteView } from '../../context/WorkspaceContext.js';
import { useSites } from '../../hooks/useSites.js';
import { layout } from '../../styles/theme.js';
import { Checkbox } from '../Form/Checkbox.js';
import { BoundField, FieldLabel } from '../Form/TextField.js';
import { Button } from '../ui/Button.js';
import { Card } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { MachinePhoto } from './MachinePhoto.js';
import { TagField } from './TagField.js';

function SiteChoice({ control }) {
  const { field } = useController({ control, name: 'site_id' });
  const { site } = useSiteView();
  const sites = useSites();
  if (sites.length < 2) return null;
  return (
    <View role="radiogroup" aria-label="Site">
      <FieldLabel label="Site" />
      {sites.map(({ id, name }) => (
        <Checkbox
          key={id}
          role="radio"
          label={name}
          checked={id === field.value}
          onChange={() => field.onChange(id)}
        />
      ))}
      {field.value !== site.id && (
        <Text variant="hint">{`Saving takes it off ${site.name}. It keeps its QR code and history.`}</Text>
      )}
    </View>
  );
}

export function MachineFields({ form, isNew, onChangeType }) {
  const { control, setFocus, watch } = form;
  return (
    <Card>
      <View style={layout.wrap}>
        <View style={layout.grow}>
          <Text variant="hint">Type</Text>
          <Text variant="heading">{watch('type_name')}</Text>
        </View>
        <Button label="Change" aria-label="Change type" variant="outline" onPress={onChangeType} />
      </View>
      <BoundField
        control={control}
        name="mgmt_no"
        label="Management number"
        hint="The number on the machine, such as MC-003."
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('name')}
      />
      <BoundField
        control={control}
        name="name"
        label="Name"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('owner')}
      />
      <BoundField control={control} name="owner" label="Owner company" note="Optional" />
      <MachinePhoto control={control} />
      <TagField form={form} />
      {!isNew && <SiteChoice control={control} />}
    </Card>
  );
}
