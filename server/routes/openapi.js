import { roleFor } from '@eqi/core/permissions';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { ERROR_CODES } from '../errors.js';

const ERROR = {
  type: 'object',
  required: ['error'],
  properties: {
    error: {
      type: 'object',
      required: ['code', 'message'],
      properties: { code: { type: 'string', enum: ERROR_CODES }, message: { type: 'string' } },
    },
  },
};

const DOCUMENT = {
  openapi: '3.1.0',
  info: { title: 'Construction Equipment Inspection', version: '1' },
  components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
};

export const AS_JSON = { description: 'Done. docs/api.md names the fields.' };

function describeCallers({ access, target }) {
  if (access === 'public') return 'For anyone.';
  const who = access === 'member' ? 'any member' : `the ${roleFor(access)} role`;
  return `For ${who}${target ? `, with access to this ${target}` : ''}.`;
}

/** A route whose success is not 200 with JSON says what it is in `config.answers`. */
function describeRoute(input) {
  const { schema, url } = jsonSchemaTransform(input);
  const { config } = input.route;
  const response = {
    ...(config.answers ?? { 200: AS_JSON }),
    default: { description: 'An error.', ...ERROR },
  };
  return { url, schema: { ...schema, description: describeCallers(config), response } };
}

export const withNoBody = (description) => ({ description, type: 'null' });

export const asFile = (...types) => ({
  description: 'The file.',
  content: Object.fromEntries(types.map((type) => [type, { schema: { type: 'string', format: 'binary' } }])),
});

/** Serves a description of each route that is added after this. */
export async function describeRoutes(app) {
  await app.register(swagger, { openapi: DOCUMENT, transform: describeRoute });
  app.get('/openapi.json', { config: { access: 'public' } }, async () => app.swagger());
}
