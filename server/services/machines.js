import { randomInt } from 'node:crypto';
import { normalizeTagId } from '@eqi/core/labels';
import { comparable } from '@eqi/core/text';
import { timestamp } from '../clock.js';
import { findTypesWithItems } from '../data/equipmentTypes.js';
import {
  beginStay,
  endStay,
  findDuplicate,
  findMachine,
  insertMachine,
  lockMachine,
  updateMachine,
  withMachineLock,
} from '../data/machines.js';
import { withOrganizationLock } from '../data/organizations.js';
import { deleteBuiltInOverrides } from '../data/overrides.js';
import { noteMove } from '../data/reports.js';
import { ApiError, notFound } from '../errors.js';
import { reachMachine, reachSite } from './reach.js';

// Upper-case letters and digits make the smallest QR code.
const newQrCode = () =>
  Array.from({ length: 12 }, () => randomInt(36).toString(36))
    .join('')
    .toUpperCase();

/** A tag id that is left out stays as it is. An empty one unlinks the tag. */
function tagFields(tagId) {
  if (tagId === undefined) return {};
  const nfc_key = normalizeTagId(tagId);
  return { nfc_tag_id: nfc_key && tagId, nfc_key };
}

async function refuseDuplicates(trx, machine) {
  const describe = (other) => `${other.retired ? 'The retired machine' : 'Machine'} ${other.mgmt_no}`;
  const sameNumber = await findDuplicate(trx, machine, 'mgmt_key');
  if (sameNumber) {
    throw new ApiError('duplicate_mgmt_no', `${describe(sameNumber)} already has that management number.`);
  }
  const sameTag = machine.nfc_key && (await findDuplicate(trx, machine, 'nfc_key'));
  if (sameTag)
    throw new ApiError('duplicate_nfc_tag_id', `${describe(sameTag)} already has that NFC tag id.`);
}

async function changeMachine(trx, stored, fields, now) {
  await updateMachine(trx, stored.id, fields);
  if (fields.type_id !== stored.type_id) await deleteBuiltInOverrides(trx, stored.id);
  if (fields.site_id === stored.site_id) return;
  await noteMove(trx, stored.id);
  await endStay(trx, stored.id, now);
  if (stored.status !== 'retired') await beginStay(trx, stored.id, fields.site_id, now);
}

export function saveMachine({ db, clock }, admin, id, { nfc_tag_id, ...given }) {
  const { org_id } = admin;
  const fields = { ...given, mgmt_key: comparable(given.mgmt_no), ...tagFields(nfc_tag_id) };
  return withOrganizationLock(db, org_id, async (trx) => {
    await lockMachine(trx, id);
    const now = timestamp(clock);
    const stored = (await findMachine(trx, id)) && (await reachMachine(trx, admin, id));
    await reachSite(trx, admin, fields.site_id);
    if ((await findTypesWithItems(trx, [fields.type_id])).length === 0) throw notFound('equipment type');
    await refuseDuplicates(trx, { id, org_id, ...fields });
    if (stored) {
      await changeMachine(trx, stored, fields, now);
    } else {
      await insertMachine(trx, {
        id,
        org_id,
        ...fields,
        qr_code: newQrCode(),
        retired: false,
        created_at: now,
      });
      await beginStay(trx, id, fields.site_id, now);
    }
    return findMachine(trx, id);
  });
}

export function setRetired({ db, clock }, id, retired) {
  return withMachineLock(db, id, async (trx) => {
    const machine = await findMachine(trx, id);
    if ((machine.status === 'retired') === retired) return machine;
    await updateMachine(trx, id, { retired });
    if (retired) await endStay(trx, id, timestamp(clock));
    else await beginStay(trx, id, machine.site_id, timestamp(clock));
    return findMachine(trx, id);
  });
}
