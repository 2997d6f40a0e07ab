import { MAX_PHOTOS } from '@eqi/core/limits';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../styles/theme.js';
import { FieldError, FieldLabel } from '../Form/TextField.js';
import { confirm } from '../Modal/questions.js';
import { Caption, Tile } from './Photo.js';
import { PhotoStrip } from './PhotoStrip.js';

const SOURCES = [
  { source: 'camera', icon: 'camera', text: 'Camera' },
  { source: 'library', icon: 'images', text: 'Library' },
];

/** The strip in a form. `onAdd(source)` runs inside the tap, and should call `pickPhotos` at once. */
export function PhotoField({ label = 'Photos', photoIds, limit = MAX_PHOTOS, busy, error, onAdd, onRemove }) {
  async function remove(id) {
    if (await confirm({ title: 'Remove this photo?', label: 'Remove photo', variant: 'danger' }))
      onRemove(id);
  }
  return (
    <>
      <FieldLabel label={label} note={`${photoIds.length} of ${limit}`} />
      <PhotoStrip photoIds={photoIds} onRemove={onRemove && remove}>
        {busy ? (
          <Tile label="Adding a photo" aria-busy disabled>
            <ActivityIndicator color={colors.primary} aria-hidden />
          </Tile>
        ) : null}
        {photoIds.length < limit &&
          SOURCES.map(({ source, ...caption }) => (
            <Tile key={source} label={caption.text} onPress={() => onAdd(source)}>
              <Caption {...caption} />
            </Tile>
          ))}
      </PhotoStrip>
      <FieldError message={error} />
    </>
  );
}
