import { useDraftPhotos } from '../../hooks/useDraftPhotos.js';
import { PhotoField } from './PhotoField.js';

/** The photos of a report in a draft, or of the draft itself. `onChange` changes that `owner`. */
export function DraftPhotos({ draftId, owner, onChange }) {
  return <PhotoField photoIds={owner.photo_ids} {...useDraftPhotos(draftId, owner, onChange)} />;
}
