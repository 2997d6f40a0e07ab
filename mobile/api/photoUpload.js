const PHOTO_TIMEOUT_MS = 180_000;

/** The request that uploads a photo. `fields` are `{id, owner_kind, owner_id, file}`. */
export function photoUpload(fields) {
  const data = new FormData();
  for (const [name, value] of Object.entries(fields)) data.append(name, value);
  const headers = { 'Content-Type': 'multipart/form-data' };
  return { method: 'post', url: '/photos', data, headers, timeout: PHOTO_TIMEOUT_MS };
}
