// Each route says who may call it, in `config`:
//   access: 'public', 'member' (anyone signed in), or an action from core's permissions.
//   target: what its :id names. That is loaded as `request.target`, for members of its site only.
import { roleFor } from '@eqi/core/permissions';
import { id } from '@eqi/core/schemas/fields';
import { z } from 'zod';
import {
  reachFault,
  reachInspection,
  reachMachine,
  reachPhoto,
  reachSite,
  requireRole,
} from '../services/reach.js';
import { authenticate } from '../services/sessions.js';

const TARGETS = {
  site: reachSite,
  machine: reachMachine,
  inspection: reachInspection,
  fault: reachFault,
  photo: reachPhoto,
};

export const idParams = z.object({ id });

export const bearerToken = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

const prepend = (hook, hooks = []) => [hook, hooks].flat();

export function guardRoutes(app, context) {
  app.decorateRequest('member', null);
  app.decorateRequest('target', null);

  app.addHook('onRoute', (route) => {
    const { access, target } = route.config ?? {};
    if (access === 'public') return;
    const role = roleFor(access);
    if (access !== 'member' && !role) throw new Error(`${route.method} ${route.url} declares no access.`);
    route.schema = { security: [{ token: [] }], ...(target && { params: idParams }), ...route.schema };

    // Before the body is read, so that a stranger can't make the server take in a photo.
    route.onRequest = prepend(async (request) => {
      request.member = await authenticate(context, bearerToken(request));
      if (role) requireRole(request.member, access);
    }, route.onRequest);

    if (!target) return;
    route.preHandler = prepend(async (request) => {
      request.target = await TARGETS[target](context.db, request.member, request.params.id);
    }, route.preHandler);
  });
}
