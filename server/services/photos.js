import { MAX_PHOTOS } from '@eqi/core/limits';
import pLimit from 'p-limit';
import { timestamp } from '../clock.js';
import { updateMachine } from '../data/machines.js';
import { lockMember } from '../data/members.js';
import { findPhoto, insertPhoto, listPhotos } from '../data/photos.js';
import { retryOnDuplicate } from '../data/rows.js';
import { ApiError } from '../errors.js';
import { preparePhoto, removePhoto, writePhoto } from './photoFiles.js';
import { findPhotoOwner, reachFault, reachMachine, requireRole } from './reach.js';
import { fingerprint } from './secrets.js';

// Decoding takes several times a photo's size in memory.
const inTurn = pLimit(1);

const IDENTITY = ['org_id', 'owner_kind', 'owner_id', 'uploaded_by', 'content_hash'];

/** The photo ids that the owner lists. One that has yet to arrive lists none. */
async function requireOwnership(db, member, photo) {
  if (photo.owner_kind === 'machine') {
    requireRole(member, 'administer');
    await reachMachine(db, member, photo.owner_id);
    return [];
  }
  if (photo.owner_kind === 'correction') requireRole(member, 'correct');
  const owner = await findPhotoOwner(db, photo);
  if (!owner) return [];
  await reachFault(db, member, owner.fault_id);
  if (owner.reported_by !== member.user_id) {
    throw new ApiError(
      'not_author',
      'Only its author can add photos to this. Report the fault again to add yours.',
    );
  }
  return owner.photo_ids;
}

/** Whether this very photo is already stored. Refuses one that would replace another, or be one too many. */
async function isStored(db, photo, listedIds) {
  const stored = await findPhoto(db, photo.id);
  if (stored && IDENTITY.every((field) => stored[field] === photo[field])) return true;
  if (stored) throw new ApiError('edit_conflict', 'Another photo already has that id.');
  if (photo.owner_kind === 'machine' || listedIds.includes(photo.id)) return false;
  const sent = (await listPhotos(db, [photo.owner_id])).filter(
    (each) => each.uploaded_by === photo.uploaded_by,
  );
  const taken = new Set([...listedIds, ...sent.map((each) => each.id)]);
  if (taken.size >= MAX_PHOTOS) throw new ApiError('too_many_photos');
  return false;
}

const recordPhoto = (db, photo, listedIds) =>
  db.transaction().execute(async (trx) => {
    // Only its author adds to an owner, so this lock is enough to keep count.
    await lockMember(trx, photo.uploaded_by);
    if (await isStored(trx, photo, listedIds)) return;
    await insertPhoto(trx, photo);
    if (photo.owner_kind === 'machine') await updateMachine(trx, photo.owner_id, { photo_id: photo.id });
  });

export async function savePhoto({ db, config, clock }, member, { id, owner_kind, owner_id, file }) {
  const content_hash = fingerprint(file);
  // The key follows from the content, so that two uploads racing for one id can't overwrite each other.
  const object_key = `${id.slice(0, 2)}/${id}-${content_hash.slice(0, 16)}.jpg`;
  const author = { org_id: member.org_id, uploaded_by: member.user_id, received_at: timestamp(clock) };
  const photo = { id, owner_kind, owner_id, object_key, content_hash, ...author };
  const listedIds = await requireOwnership(db, member, photo);
  if (!(await isStored(db, photo, listedIds))) {
    await writePhoto(config.photoDir, object_key, await inTurn(preparePhoto, file));
    try {
      await retryOnDuplicate(() => recordPhoto(db, photo, listedIds));
    } catch (error) {
      const isUnused = error instanceof ApiError && (await findPhoto(db, id))?.object_key !== object_key;
      if (isUnused) await removePhoto(config.photoDir, object_key);
      throw error;
    }
  }
  return { id, object_key };
}
