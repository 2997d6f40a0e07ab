import { buildApp } from './app.js';
import { localUrl } from './config.js';
import { prepareDatabase } from './database.js';
import { webApps } from './webApps.js';

const STOP_PATIENCE_MS = 25_000;

// Through the console, which outlives a full disk or a closed pipe. The logger's own stream would not.
const LOGGER = { level: 'warn', stream: { write: (line) => console.error(line.trimEnd()) } };

function explainListenError(error, { host, port }) {
  const reason = {
    EADDRINUSE: `Port ${port} is in use. Stop what is using it, or set PORT to another.`,
    EACCES: `This user may not listen on port ${port}. Set PORT to 1024 or above.`,
    EADDRNOTAVAIL: `HOST is ${host}, which is not an address of this computer.`,
  }[error.code];
  return reason ? new Error(reason, { cause: error }) : error;
}

/** Serves the API and both apps. `stop` lets requests in flight finish, then closes the database. */
export async function serve(config, clock) {
  const db = await prepareDatabase(config);
  const app = buildApp({ db, config, clock, logger: LOGGER });
  app.register(webApps);
  try {
    await app.listen({ host: config.host, port: config.port });
  } catch (error) {
    await db.destroy();
    throw explainListenError(error, config);
  }
  // With PORT=0 the port is known only now.
  const { port } = app.server.address();
  if (config.publicUrl === localUrl(config.host, 0)) config.publicUrl = localUrl(config.host, port);

  async function stop() {
    // A connection that was busy at the signal would otherwise be kept alive after its reply.
    const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
    const deadline = setTimeout(() => app.server.closeAllConnections(), STOP_PATIENCE_MS);
    await app.close();
    clearInterval(sweep);
    clearTimeout(deadline);
    await db.destroy();
  }

  return { db, port, stop };
}

/** Resolves at the first Ctrl+C or SIGTERM. Repeats are ignored, since npm passes on a second copy. */
export const stopSignal = () =>
  new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
