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

const LACK_BY_STATUS = { 401: 'forbidden', 403: 'forbidden', 404: 'missing' };

/** A picture that fails to load doesn't say why, so the server is asked. As JSON, so that a refusal can be read. */
const findLack = (api, path) =>
  api.get(path, { responseType: 'json' }).then(
    ({ headers }) => (headers['content-type'] === 'image/jpeg' ? 'undrawn' : 'offline'),
    ({ offline, status }) => (offline ? 'offline' : (LACK_BY_STATUS[status] ?? 'server')),
  );

/**
 * Where to draw a photo from: this phone, or else the server. With no `source`, `lack` says why.
 * A failed load is tried again by `retry`, and whenever the site is next downloaded.
 */
export function usePhotoSource({ id, uploaded }, { thumbnail }) {
  const { account, api, token } = useSession();
  const downloadedAt = useWorkspaceState((state) => state.link.downloadedAt);
  const [file, forgetFile] = useLocalFile(id);
  const [lack, setLack] = useState(null);
  useEffect(() => setLack(null), [id, downloadedAt]);

  const path = `/photos/${id}${thumbnail ? '?size=thumb' : ''}`;
  const source = useMemo(() => {
    if (file !== null) return file && { uri: file.uri };
    return {
      uri: `${account.server}/api${path}`,
      headers: { Authorization: `Bearer ${token}` },
    };
  }, [file, account.server, path, token]);

  // The file goes once the server has the photo.
  if (file !== null) return { source, onError: forgetFile };
  if (!uploaded) return { lack: 'on_its_way' };
  if (lack) return { lack, retry: () => setLack(null) };
  return { source, onError: () => findLack(api, path).then(setLack) };
}
