import { useMutation } from '@tanstack/react-query';
import { useController } from 'react-hook-form';
import { PhotoField } from '../photos/PhotoField.js';
import { pickPhotos } from '../photos/pickPhotos.js';

export function MachinePhoto({ control }) {
  const { field } = useController({ control, name: 'photo_id' });
  const picking = useMutation({
    mutationFn: (started) => started,
    onSuccess: ({ ids: [id] }) => id && field.onChange(id),
  });
  return (
    <PhotoField
      label="Photo"
      limit={1}
      photoIds={field.value ? [field.value] : []}
      busy={picking.isPending}
      error={picking.data?.problem}
      onAdd={(source) => picking.mutate(pickPhotos(source))}
      onRemove={() => field.onChange('')}
    />
  );
}
