import { correctionSchema, faultSchema } from '@eqi/core/schemas/faults';
import { oneOf } from '@eqi/core/schemas/fields';
import { FAULT_STATUS_NAMES } from '@eqi/core/words';
import { pageFaults } from '../data/faultPages.js';
import { closeFault, correctFault } from '../services/corrections.js';
import { reportFault } from '../services/reports.js';
import { pageQuery } from './paging.js';

const listQuery = pageQuery({ status: oneOf(FAULT_STATUS_NAMES) });

export async function faultRoutes(app, context) {
  app.get(
    '/sites/:id/faults',
    { config: { access: 'member', target: 'site' }, schema: { querystring: listQuery } },
    ({ target, query }) => pageFaults(context.db, target, query),
  );

  app.post('/faults', { config: { access: 'member' }, schema: { body: faultSchema } }, ({ member, body }) =>
    reportFault(context, member, body),
  );

  app.get('/faults/:id', { config: { access: 'member', target: 'fault' } }, async ({ target }) => target);

  app.post(
    '/faults/:id/corrections',
    { config: { access: 'correct', target: 'fault' }, schema: { body: correctionSchema } },
    ({ member, target, body }) => correctFault(context, member, target, body),
  );

  app.post('/faults/:id/close', { config: { access: 'approve', target: 'fault' } }, ({ member, target }) =>
    closeFault(context, member, target),
  );
}
