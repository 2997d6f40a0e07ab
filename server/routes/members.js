import { acceptInvitationSchema, invitationSchema, memberSchema } from '@eqi/core/schemas/accounts';
import { timestamp } from '../clock.js';
import { listInvitations } from '../data/invitations.js';
import { listMembers } from '../data/members.js';
import { acceptInvitation, invite, lookUpInvitation } from '../services/invitations.js';
import { changeMember } from '../services/members.js';
import { idParams } from './access.js';

export async function memberRoutes(app, context) {
  const { db, clock } = context;
  const config = { access: 'administer' };

  app.get('/members', { config }, ({ member }) => listMembers(db, member.org_id));

  app.put('/members/:id', { config, schema: { params: idParams, body: memberSchema } }, (request) =>
    changeMember(context, request.member, request.params.id, request.body),
  );

  app.get('/invitations', { config }, ({ member }) => listInvitations(db, member.org_id, timestamp(clock)));

  app.post('/invitations', { config, schema: { body: invitationSchema } }, ({ member, body }) =>
    invite(context, member, body),
  );

  app.post(
    '/invitations/lookup',
    { config: { access: 'public' }, schema: { body: acceptInvitationSchema.pick({ code: true }) } },
    ({ body }) => lookUpInvitation(context, body.code),
  );

  app.post(
    '/invitations/accept',
    { config: { access: 'public' }, schema: { body: acceptInvitationSchema } },
    ({ body }) => acceptInvitation(context, body),
  );
}
