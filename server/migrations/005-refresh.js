export async function speedUpRefresh(schema) {
  // How often the row has been locked for a write, from which a site's version is made.
  for (const table of ['organizations', 'members', 'machines']) {
    await schema
      .alterTable(table)
      .addColumn('changes', 'bigint', (column) => column.notNull().defaultTo(0))
      .execute();
  }

  // The state now comes first, so that the few open reports lie together however long the history is.
  await schema.dropIndex('reports_of_machine').execute();
  await schema
    .createIndex('reports_of_machine')
    .on('reports')
    .columns(['state', 'machine_id', 'reported_at', 'id'])
    .execute();
}
