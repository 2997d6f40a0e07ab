import { rowCodec } from './rows.js';

const corrections = rowCodec({ json: ['covers', 'photo_ids'] });
const closures = rowCodec({ json: ['covers'] });

export const findCorrection = (db, id) =>
  corrections.first(db.selectFrom('corrections').selectAll().where('id', '=', id));

export const listCorrections = (db, faultIds) =>
  corrections.all(
    db
      .selectFrom('corrections')
      .selectAll()
      .where('fault_id', 'in', faultIds)
      .orderBy('received_at')
      .orderBy('id'),
  );

export const insertCorrection = (db, correction) =>
  db.insertInto('corrections').values(corrections.toRow(correction)).execute();

export const listClosures = (db, faultIds) =>
  closures.all(
    db
      .selectFrom('closures')
      .selectAll()
      .where('fault_id', 'in', faultIds)
      .orderBy('closed_at')
      .orderBy('id'),
  );

export const insertClosure = (db, closure) =>
  db.insertInto('closures').values(closures.toRow(closure)).execute();
