import { MAX_JSON_BYTES } from '@eqi/core/limits';
import Fastify, { LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { systemClock } from './clock.js';
import { replyWithError } from './routes/errorReplies.js';
import { api } from './routes/index.js';

/** The API under /api. `logger` is Fastify's option of that name. */
export function buildApp({ db, config, clock = systemClock, logger = false }) {
  const app = Fastify({
    logger,
    // Addresses can hold one-time codes, so failures are logged by route instead.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: config.trustProxy,
    frameworkErrors: replyWithError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setErrorHandler(replyWithError);
  app.register(api, { prefix: '/api', context: { db, config, clock } });
  return app;
}
