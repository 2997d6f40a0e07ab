import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { fromRoot, runTool } from './run.js';
import { digestOf, readStamp, writeStamp } from './stamps.js';

const gzip = promisify(zlib.gzip);
const brotli = promisify(zlib.brotliCompress);
const BROTLI_OPTIONS = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

export const runExpo = (args) =>
  runTool('mobile', 'expo', args, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' });

async function buildPhoneApp() {
  runExpo(['export', '--platform', 'web']);
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: fromRoot('mobile/dist'),
    globPatterns: ['**/*'],
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    // These names hold a digest, so storing them can reuse what the page has just downloaded.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    swDest: fromRoot('mobile/dist/sw.js'),
    navigateFallback: 'index.html',
    navigateFallbackAllowlist: [/^\/app([/?]|$)/],
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
  // A warning means that a file was left out, and would be missing without signal.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

/** Compresses once here, so that the server never spends a Submit's time on it. */
async function compressFiles(folder) {
  const names = await readdir(folder, { recursive: true });
  const files = names
    .filter((name) => /\.(js|css|ttf|wasm)$/.test(name))
    .map((name) => path.join(folder, name));
  await Promise.all(
    files.map(async (file) => {
      const content = await readFile(file);
      await writeFile(`${file}.gz`, await gzip(content));
      await writeFile(`${file}.br`, await brotli(content, BROTLI_OPTIONS));
    }),
  );
}

const APPS = [
  {
    workspace: 'web',
    name: 'the web app',
    build: () => runTool('web', 'vite', ['build', '--logLevel=warn']),
  },
  { workspace: 'mobile', name: "the phone app's browser build", build: buildPhoneApp },
];

/** Builds each app whose sources differ from those of its last finished build. */
export async function buildApps() {
  for (const { workspace, name, build } of APPS) {
    const stamp = `${workspace}/dist/.sources`;
    const sources = digestOf([workspace, 'core', 'package-lock.json', 'scripts/lib/build.js']);
    if (readStamp(stamp) === sources) continue;

    console.log(`Building ${name}…`);
    await rm(fromRoot(stamp), { force: true });
    await build();
    await compressFiles(fromRoot(workspace, 'dist'));
    writeStamp(stamp, sources);
  }
}
