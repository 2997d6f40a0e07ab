import { MAX_PHOTO_BYTES } from '@eqi/core/limits';
import { id } from '@eqi/core/schemas/fields';
import multipart from '@fastify/multipart';
import { z } from 'zod';
import { readPhoto } from '../services/photoFiles.js';
import { savePhoto } from '../services/photos.js';
import { asFile } from './openapi.js';

const uploadSchema = z.object({
  id,
  owner_kind: z.enum(['fault', 'correction', 'machine']),
  owner_id: id,
  file: z.instanceof(Buffer, { error: 'must be a JPEG file' }).meta({ type: 'string', format: 'binary' }),
});

const sizeQuery = z.object({ size: z.enum(['full', 'thumb']).default('full') });

async function readForm(request) {
  const entries = [];
  try {
    for await (const part of request.parts()) {
      entries.push([part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value]);
    }
  } catch (error) {
    // The parser gives a malformed form no status, and it would pass for the server's own failure.
    error.statusCode ??= 400;
    throw error;
  }
  request.body = Object.fromEntries(entries);
}

export async function photoRoutes(app, context) {
  await app.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 },
  });

  app.post(
    '/photos',
    {
      config: { access: 'member' },
      preValidation: readForm,
      schema: { consumes: ['multipart/form-data'], body: uploadSchema },
    },
    ({ member, body }) => savePhoto(context, member, body),
  );

  app.get(
    '/photos/:id',
    {
      config: { access: 'member', target: 'photo', answers: { 200: asFile('image/jpeg') } },
      schema: { querystring: sizeQuery },
    },
    async ({ target, query }, reply) => {
      const bytes = await readPhoto(context.config.photoDir, target.object_key, query.size);
      // A photo never changes, but whoever signs in next on that browser may not be allowed to see it.
      reply.header('cache-control', 'private, max-age=86400').header('vary', 'authorization');
      return reply.type('image/jpeg').send(bytes);
    },
  );
}
