import { sql } from 'kysely';

// A record keeps its authors' names as they were when they signed it.
export async function createRecords(schema, { key, required, primary, references }) {
  // Answers are a snapshot that is only written and read whole, so they are one JSON column. It is
  // last, so that lists never read past it.
  await schema
    .createTable('inspections')
    .addColumn('id', key, primary)
    .addColumn('org_id', key, required)
    .addColumn('machine_id', key, references('machines.id'))
    .addColumn('site_id', key, required)
    .addColumn('kind', key, required)
    .addColumn('method', 'text', required)
    .addColumn('status', key, required)
    .addColumn('revision', 'integer', required)
    .addColumn('period', key, required)
    .addColumn('inspector_id', key, required)
    .addColumn('inspector_name', 'text', required)
    .addColumn('performed_at', key, required)
    .addColumn('claimed_at', key)
    .addColumn('submitted_at', key)
    .addColumn('received_at', key, required)
    .addColumn('supersedes_id', key)
    .addColumn('superseded_by', key)
    .addColumn('pending', 'integer', required)
    .addColumn('result', 'text', required)
    .addColumn('ng_items', 'text', required)
    .addColumn('passes_open_fault', 'integer', required)
    .addColumn('return_reason', 'text')
    .addColumn('approver_id', key)
    .addColumn('approver_name', 'text')
    .addColumn('approved_at', key)
    .addColumn('guidance', 'text')
    .addColumn('content_hash', 'text', required)
    .addColumn('report_ids', 'text', required)
    .addColumn('trail', 'text', required)
    .addColumn('answers', 'text', required)
    .execute();

  // A fault is the reports that share a fault_id. A report's state moves one way, from open to corrected
  // to closed, and the status of faults and machines is derived from it.
  await schema
    .createTable('reports')
    .addColumn('id', key, primary)
    .addColumn('fault_id', key, required)
    .addColumn('machine_id', key, references('machines.id'))
    .addColumn('site_id', key, required)
    .addColumn('inspection_id', key)
    .addColumn('state', key, required)
    .addColumn('item_id', 'text')
    .addColumn('item_text', 'text', required)
    .addColumn('severity', key, required)
    .addColumn('comment', 'text', required)
    .addColumn('photo_ids', 'text', required)
    .addColumn('reported_by', key, required)
    .addColumn('reported_by_name', 'text', required)
    .addColumn('reported_at', key, required)
    .addColumn('claimed_at', key)
    .addColumn('received_at', key, required)
    .addColumn('content_hash', 'text', required)
    .execute();

  await schema
    .createTable('corrections')
    .addColumn('id', key, primary)
    .addColumn('fault_id', key, required)
    .addColumn('machine_id', key, references('machines.id'))
    .addColumn('comment', 'text', required)
    .addColumn('corrected_at', key, required)
    .addColumn('covers', 'text', required)
    .addColumn('photo_ids', 'text', required)
    .addColumn('reported_by', key, references('members.user_id'))
    .addColumn('reported_by_name', 'text', required)
    .addColumn('received_at', key, required)
    .addColumn('content_hash', 'text', required)
    .execute();

  await schema
    .createTable('closures')
    .addColumn('id', key, primary)
    .addColumn('fault_id', key, required)
    .addColumn('machine_id', key, references('machines.id'))
    .addColumn('covers', 'text', required)
    .addColumn('closed_by', key, references('members.user_id'))
    .addColumn('closed_by_name', 'text', required)
    .addColumn('closed_at', key, required)
    .execute();

  // A row means that the file is on disk. Its owner may arrive later.
  await schema
    .createTable('photos')
    .addColumn('id', key, primary)
    .addColumn('org_id', key, references('organizations.id'))
    .addColumn('owner_kind', 'text', required)
    .addColumn('owner_id', key, required)
    .addColumn('object_key', 'text', required)
    .addColumn('content_hash', 'text', required)
    .addColumn('uploaded_by', key, references('members.user_id'))
    .addColumn('received_at', key, required)
    .execute();

  // One record counts for each machine, site, kind and period, even when two phones race.
  await schema
    .createIndex('inspections_counting')
    .on('inspections')
    .columns(['site_id', 'period', 'kind', 'machine_id'])
    .unique()
    .where(sql`status <> 'draft' and superseded_by is null`)
    .execute();
  await schema
    .createIndex('inspections_of_site')
    .on('inspections')
    .columns(['site_id', 'performed_at', 'id'])
    .execute();
  await schema
    .createIndex('inspections_of_machine')
    .on('inspections')
    .columns(['machine_id', 'site_id', 'performed_at', 'id'])
    .execute();
  await schema
    .createIndex('inspections_of_inspector')
    .on('inspections')
    .columns(['inspector_id', 'site_id', 'performed_at', 'id'])
    .execute();
  await schema
    .createIndex('inspections_by_status')
    .on('inspections')
    .columns(['site_id', 'status', 'performed_at', 'id'])
    .execute();
  await schema
    .createIndex('inspections_monthly')
    .on('inspections')
    .columns(['site_id', 'kind', 'performed_at', 'id'])
    .where(sql`kind = 'monthly'`)
    .execute();
  await schema
    .createIndex('inspections_pending')
    .on('inspections')
    .columns(['site_id', 'pending', 'performed_at', 'id'])
    .where(sql`pending = 1`)
    .execute();

  await schema.createIndex('reports_of_fault').on('reports').columns(['fault_id']).execute();
  await schema.createIndex('reports_of_inspection').on('reports').columns(['inspection_id']).execute();
  await schema
    .createIndex('reports_of_site')
    .on('reports')
    .columns(['site_id', 'state', 'reported_at', 'id'])
    .execute();
  await schema
    .createIndex('reports_of_machine')
    .on('reports')
    .columns(['machine_id', 'state', 'reported_at', 'id'])
    .execute();
  await schema.createIndex('corrections_of_fault').on('corrections').columns(['fault_id']).execute();
  await schema.createIndex('closures_of_fault').on('closures').columns(['fault_id']).execute();
  await schema.createIndex('photos_of_owner').on('photos').columns(['owner_id']).execute();
}
