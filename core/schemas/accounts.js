import { z } from 'zod';
import { MIN_PASSWORD_CHARACTERS } from '../limits.js';
import { comparable } from '../text.js';
import { ROLE_NAMES } from '../words.js';
import { id, oneOf, requiredText, timeZone } from './fields.js';

const email = requiredText('The email', 254)
  .overwrite(comparable)
  .regex(/^[^\s@,;<>"]+@[^\s@,;<>"]+$/, 'Type an email such as name@example.com.');

const anyPassword = z
  .string('Type the password.')
  .min(1, 'Type the password.')
  .max(200, 'A password can be at most 200 characters.');

const newPassword = anyPassword.min(
  MIN_PASSWORD_CHARACTERS,
  `A password needs at least ${MIN_PASSWORD_CHARACTERS} characters.`,
);

const displayName = requiredText('Your name', 100);
const code = requiredText('The code', 200);

const distinct = (schema, whenEmpty) =>
  z
    .array(schema)
    .min(1, whenEmpty)
    .max(1000)
    .overwrite((values) => [...new Set(values)]);

const access = {
  roles: distinct(oneOf(ROLE_NAMES), 'Choose at least one role.'),
  site_ids: distinct(id, 'Choose at least one site.'),
};

export const siteSchema = z.object({
  name: requiredText('The site name', 100),
  time_zone: timeZone,
  active: z.boolean().default(true),
});

export const setupSchema = z.object({
  code,
  organization: requiredText('The organisation name', 100),
  site: siteSchema.omit({ active: true }),
  email,
  password: newPassword,
  display_name: displayName,
});

export const loginSchema = z.object({ email, password: anyPassword });

export const invitationSchema = z.object({ email, ...access });

export const acceptInvitationSchema = z.object({ code, display_name: displayName, password: newPassword });

export const memberSchema = z.object({ ...access, active: z.boolean() });
