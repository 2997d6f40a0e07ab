import { useEffect, useRef, useState } from 'react';
import { usePhoto } from '../hooks/usePhoto.js';

function Picture({ id, size, label }) {
  const { url, error } = usePhoto(id, size);
  if (url) return <img src={url} alt={label} />;
  return <span>{error ? "Can't load this photo" : 'Loading…'}</span>;
}

function Viewer({ id, label, onClose }) {
  const dialog = useRef(null);
  useEffect(() => dialog.current.showModal(), []);
  return (
    <dialog ref={dialog} className="photo-viewer" aria-label={label} onClose={onClose}>
      <form method="dialog" className="text-end mb-2">
        <button className="btn btn-outline-primary btn-sm">Close</button>
      </form>
      <Picture id={id} label={label} />
    </dialog>
  );
}

function Tile({ photo, label }) {
  const [isOpen, setOpen] = useState(false);
  if (!photo.uploaded) return <span className="photo-tile">Still on the phone</span>;
  return (
    <>
      <button type="button" className="photo-tile" onClick={() => setOpen(true)}>
        <Picture id={photo.id} size="thumb" label={label} />
      </button>
      {isOpen && <Viewer id={photo.id} label={label} onClose={() => setOpen(false)} />}
    </>
  );
}

export function Photos({ photos }) {
  if (photos.length === 0) return null;
  return (
    <div className="d-flex flex-wrap gap-2 mt-2">
      {photos.map((photo, index) => (
        <Tile key={photo.id} photo={photo} label={`Photo ${index + 1} of ${photos.length}`} />
      ))}
    </div>
  );
}
