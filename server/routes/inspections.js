import { oneOf } from '@eqi/core/schemas/fields';
import {
  approvalSchema,
  guidanceSchema,
  inspectionSchema,
  returnSchema,
} from '@eqi/core/schemas/inspections';
import { INSPECTION_STATUS_NAMES, KIND_NAMES } from '@eqi/core/words';
import { z } from 'zod';
import { pageInspections } from '../data/inspections.js';
import { approveInspection, giveGuidance, returnInspection } from '../services/approvals.js';
import { showInspection } from '../services/inspectionRecords.js';
import { saveInspection } from '../services/inspections.js';
import { idParams } from './access.js';
import { pageQuery } from './paging.js';

const listQuery = pageQuery({
  kind: oneOf(KIND_NAMES),
  status: oneOf(INSPECTION_STATUS_NAMES),
  mine: z.stringbool(),
  pending: z.stringbool(),
});

// As generated code, which checks a sheet of answers several times as fast.
const submitBody = z.compile(inspectionSchema, { strict: true });

export async function inspectionRoutes(app, context) {
  const { db } = context;
  const reviewing = (body, review) => ({
    config: { access: 'approve', target: 'inspection' },
    schema: { body },
    handler: (request) => review(context, request.member, request.target, request.body ?? {}),
  });

  app.get(
    '/sites/:id/inspections',
    { config: { access: 'member', target: 'site' }, schema: { querystring: listQuery } },
    ({ member, target, query }) =>
      pageInspections(db, target, { ...query, inspector_id: query.mine && member.user_id }),
  );

  app.put(
    '/inspections/:id',
    { config: { access: 'inspect' }, schema: { params: idParams, body: submitBody } },
    ({ member, params, body }) => saveInspection(context, member, params.id, body),
  );

  app.get('/inspections/:id', { config: { access: 'member', target: 'inspection' } }, ({ target }) =>
    showInspection(db, target),
  );

  app.post('/inspections/:id/approve', reviewing(approvalSchema.nullish(), approveInspection));
  app.post('/inspections/:id/return', reviewing(returnSchema, returnInspection));
  app.put('/inspections/:id/guidance', reviewing(guidanceSchema, giveGuidance));
}
