import { useEffect, useMemo, useState } from 'react';
import { useSession } from '../context/SessionContext.js';
import { useWorkspaceState } from '../context/WorkspaceContext.js';
import { photoFiles } from '../device/photoFiles';

/** This phone's file for a photo: undefined while it is looked for, and null if there is none. */
function useLocalFile(id) {
  const [file, setFile] = useState();
  useEffect(() => {
    const opening = photoFiles.open(id).catch(() => null);
    opening.then(setFile);
    return () => void opening.then((opened) => opened?.close?.());
  }, [id]);
  return [file, () => setFile(null)];
}

/**
 * Where to draw a photo from: this phone, or else the server. With no `source`, `lack` says why: 'on_its_way'
 * or 'offline'. A failed load is tried again by `retry`, and whenever the site is next downloaded.
 */
export function usePhotoSource({ id, uploaded }, { thumbnail }) {
  const { account, token } = useSession();
  const downloadedAt = useWorkspaceState((state) => state.link.downloadedAt);
  const [file, forgetFile] = useLocalFile(id);
  const [hasFailed, setFailed] = useState(false);
  useEffect(() => setFailed(false), [downloadedAt]);

  const source = useMemo(() => {
    if (file !== null) return file && { uri: file.uri };
    return {
      uri: `${account.server}/api/photos/${id}${thumbnail ? '?size=thumb' : ''}`,
      headers: { Authorization: `Bearer ${token}` },
    };
  }, [file, account.server, id, thumbnail, token]);

  // The file goes once the server has the photo.
  if (file !== null) return { source, onError: forgetFile };
  if (!uploaded) return { lack: 'on_its_way' };
  if (hasFailed) return { lack: 'offline', retry: () => setFailed(false) };
  return { source, onError: () => setFailed(true) };
}
