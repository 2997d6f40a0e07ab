// Flags are 0 or 1, and lists are JSON text, so that the same queries run on both engines.
export async function createAccounts(schema, { key, required, primary, references }) {
  await schema
    .createTable('organizations')
    .addColumn('id', key, primary)
    .addColumn('name', 'text', required)
    .addColumn('created_at', key, required)
    .execute();

  await schema
    .createTable('setup_codes')
    .addColumn('code_hash', key, primary)
    .addColumn('for_first', 'integer', required)
    .addColumn('expires_at', key, required)
    .execute();

  await schema
    .createTable('sites')
    .addColumn('id', key, primary)
    .addColumn('org_id', key, references('organizations.id'))
    .addColumn('name', 'text', required)
    .addColumn('time_zone', 'text', required)
    .addColumn('active', 'integer', required)
    .execute();

  await schema
    .createTable('members')
    .addColumn('user_id', key, primary)
    .addColumn('org_id', key, references('organizations.id'))
    .addColumn('email', key, required)
    .addColumn('display_name', 'text', required)
    .addColumn('password_hash', 'text')
    .addColumn('roles', 'text', required)
    .addColumn('site_ids', 'text', required)
    .addColumn('active', 'integer', required)
    .addUniqueConstraint('members_email', ['email'])
    .execute();

  await schema
    .createTable('tokens')
    .addColumn('token_hash', key, primary)
    .addColumn('user_id', key, references('members.user_id'))
    .addColumn('last_used_at', key, required)
    .execute();

  await schema
    .createTable('invitations')
    .addColumn('code_hash', key, primary)
    .addColumn('org_id', key, references('organizations.id'))
    .addColumn('email', key, required)
    .addColumn('roles', 'text', required)
    .addColumn('site_ids', 'text', required)
    .addColumn('expires_at', key, required)
    .addUniqueConstraint('invitations_email', ['org_id', 'email'])
    .execute();

  await schema.createIndex('sites_of_organization').on('sites').columns(['org_id']).execute();
  await schema.createIndex('members_of_organization').on('members').columns(['org_id']).execute();
  await schema.createIndex('tokens_of_member').on('tokens').columns(['user_id']).execute();
}
