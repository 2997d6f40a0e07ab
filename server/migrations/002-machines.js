export async function createMachines(schema, { key, required, primary, references }) {
  await schema
    .createTable('catalogue_edition')
    .addColumn('id', 'integer', primary)
    .addColumn('hash', 'text', required)
    .execute();

  await schema
    .createTable('equipment_types')
    .addColumn('id', key, primary)
    .addColumn('org_id', key)
    .addColumn('name', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('family', 'text', required)
    .addColumn('aliases', 'text', required)
    .addColumn('order', 'integer', required)
    .addColumn('withdrawn', 'integer', required)
    .execute();

  await schema
    .createTable('template_items')
    .addColumn('id', key, primary)
    .addColumn('type_id', key, references('equipment_types.id'))
    .addColumn('kind', 'text', required)
    .addColumn('order', 'integer', required)
    .addColumn('text', 'text', required)
    .addColumn('hint', 'text', required)
    .addColumn('answer', 'text', required)
    .addColumn('unit', 'text')
    .addColumn('min', 'double precision')
    .addColumn('max', 'double precision')
    .addColumn('critical', 'integer', required)
    .execute();

  // The two keys are the management number and the tag id in the form in which they are compared.
  await schema
    .createTable('machines')
    .addColumn('id', key, primary)
    .addColumn('org_id', key, references('organizations.id'))
    .addColumn('site_id', key, references('sites.id'))
    .addColumn('type_id', key, references('equipment_types.id'))
    .addColumn('name', 'text', required)
    .addColumn('mgmt_no', 'text', required)
    .addColumn('mgmt_key', key, required)
    .addColumn('owner', 'text', required)
    .addColumn('qr_code', key, required)
    .addColumn('nfc_tag_id', 'text')
    .addColumn('nfc_key', key)
    .addColumn('photo_id', key)
    .addColumn('retired', 'integer', required)
    .addColumn('created_at', key, required)
    .addUniqueConstraint('machines_mgmt_no', ['org_id', 'mgmt_key'])
    .addUniqueConstraint('machines_nfc_tag', ['org_id', 'nfc_key'])
    .addUniqueConstraint('machines_qr_code', ['qr_code'])
    .execute();

  // When each machine stood at each site. A move or a retirement ends a stay.
  await schema
    .createTable('machine_stays')
    .addColumn('machine_id', key, references('machines.id'))
    .addColumn('site_id', key, references('sites.id'))
    .addColumn('began_at', key, required)
    .addColumn('ended_at', key)
    .execute();

  // No reference to template_items: an override outlives an item that the catalogue withdraws.
  await schema
    .createTable('machine_item_overrides')
    .addColumn('machine_id', key, references('machines.id'))
    .addColumn('kind', 'text', required)
    .addColumn('id', key, required)
    .addColumn('template_item_id', key)
    .addColumn('order', 'integer', required)
    .addColumn('hidden', 'integer', required)
    .addColumn('text', 'text')
    .addColumn('hint', 'text', required)
    .addColumn('answer', 'text')
    .addColumn('unit', 'text')
    .addColumn('min', 'double precision')
    .addColumn('max', 'double precision')
    .addColumn('critical', 'integer', required)
    .addPrimaryKeyConstraint('machine_item_overrides_key', ['machine_id', 'kind', 'id'])
    .execute();

  await schema
    .createTable('favorites')
    .addColumn('user_id', key, references('members.user_id'))
    .addColumn('machine_id', key, references('machines.id'))
    .addPrimaryKeyConstraint('favorites_key', ['user_id', 'machine_id'])
    .execute();

  await schema.createIndex('items_of_type').on('template_items').columns(['type_id']).execute();
  await schema.createIndex('machines_of_site').on('machines').columns(['site_id']).execute();
  await schema
    .createIndex('stays_of_machine')
    .on('machine_stays')
    .columns(['machine_id', 'site_id'])
    .execute();
  await schema.createIndex('stays_at_site').on('machine_stays').columns(['site_id']).execute();
}
