import { acceptInvitationSchema, invitationSchema, memberSchema } from '@eqi/core/schemas/accounts';
import { timestamp } from '../clock.js';
import { deleteInvitationOf, listInvitations } from '../data/invitations.js';
import { listMembers } from '../data/members.js';
import { acceptInvitation, invite, lookUpInvitation } from '../services/invitations.js';
import { mailInvitation } from '../services/mail.js';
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

  app.post('/invitations', { config, schema: { body: invitationSchema } }, async ({ member, body, log }) => {
    const invitation = await invite(context, member, body);
    return { ...invitation, mail: await mailInvitation({ ...context, log }, member, invitation) };
  });

  app.post(
    '/invitations/withdraw',
    { config, schema: { body: invitationSchema.pick({ email: true }) } },
    async ({ member, body }) => {
      await deleteInvitationOf(db, { org_id: member.org_id, email: body.email });
      return body;
    },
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
