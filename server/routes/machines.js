import { resolveChecklist, resolveItems } from '@eqi/core/checklist';
import { oneOf } from '@eqi/core/schemas/fields';
import { machineItemsSchema, machineSchema } from '@eqi/core/schemas/machines';
import { KIND_NAMES } from '@eqi/core/words';
import { z } from 'zod';
import { addFavorite, removeFavorite } from '../data/favorites.js';
import { listMachines, updateMachine } from '../data/machines.js';
import { readItems, saveItems } from '../services/checklists.js';
import { saveMachine, setRetired } from '../services/machines.js';
import { idParams } from './access.js';

const kindQuery = { querystring: z.object({ kind: oneOf(KIND_NAMES).default('pre_use') }) };

export async function machineRoutes(app, context) {
  const { db } = context;
  const forMembers = { config: { access: 'member', target: 'machine' } };
  const forAdmins = { config: { access: 'administer', target: 'machine' } };

  app.get('/sites/:id/machines', { config: { access: 'member', target: 'site' } }, ({ target }) =>
    listMachines(db, target.id),
  );

  app.get('/machines/:id', forMembers, async ({ target }) => target);

  app.put(
    '/machines/:id',
    { config: { access: 'administer' }, schema: { params: idParams, body: machineSchema } },
    ({ member, params, body }) => saveMachine(context, member, params.id, body),
  );

  app.post('/machines/:id/retire', forAdmins, ({ target }) => setRetired(context, target.id, true));

  app.post('/machines/:id/restore', forAdmins, ({ target }) => setRetired(context, target.id, false));

  app.delete('/machines/:id/photo', forAdmins, async ({ target }) => {
    await updateMachine(db, target.id, { photo_id: null });
    return { ...target, photo_id: null };
  });

  app.get('/machines/:id/checklist', { ...forMembers, schema: kindQuery }, ({ target, query }) =>
    readItems(db, target, query.kind, resolveChecklist),
  );

  app.get('/machines/:id/items', { ...forAdmins, schema: kindQuery }, ({ target, query }) =>
    readItems(db, target, query.kind, resolveItems),
  );

  app.put('/machines/:id/items', { ...forAdmins, schema: { body: machineItemsSchema } }, ({ target, body }) =>
    saveItems(db, target.id, body),
  );

  app.put('/favorites/:id', forMembers, async ({ member, target }) => {
    await addFavorite(db, member.user_id, target.id);
    return { id: target.id };
  });

  // No target: a star can be taken off a machine that has since left the member's sites.
  app.delete(
    '/favorites/:id',
    { config: { access: 'member' }, schema: { params: idParams } },
    async ({ member, params }) => {
      await removeFavorite(db, member.user_id, params.id);
      return { id: params.id };
    },
  );
}
