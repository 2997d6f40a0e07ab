import { createTypeSearch } from '@eqi/core/catalogue/search';
import { text } from '@eqi/core/schemas/fields';
import { z } from 'zod';
import { findTypesWithItems, listTypes } from '../data/equipmentTypes.js';
import { notFound } from '../errors.js';
import { idParams } from './access.js';

const searchQuery = z.object({ q: text('The search', 200).optional() });

export async function equipmentTypeRoutes(app, { db }) {
  const config = { access: 'member' };
  // The catalogue changes only when the server starts.
  const types = await listTypes(db);
  // The index takes 5 MB, and the apps search their own copy of the list.
  let search;

  app.get('/equipment-types', { config, schema: { querystring: searchQuery } }, async ({ query }) =>
    query.q ? (search ??= createTypeSearch(types))(query.q) : types,
  );

  app.get('/equipment-types/:id', { config, schema: { params: idParams } }, async ({ params }) => {
    const [type] = await findTypesWithItems(db, [params.id]);
    if (!type) throw notFound('equipment type');
    return type;
  });
}
