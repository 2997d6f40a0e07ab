import { chromium } from 'playwright-core';
import which from 'which';

/** A name for the test's own server that Chromium, unlike localhost, doesn't trust on plain http. */
export const UNTRUSTED_HOST = 'site.test';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

function findChromium() {
  const found =
    process.env.CHROMIUM_PATH || PROGRAMS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) throw new Error('No Chromium on PATH. Install it, or set CHROMIUM_PATH to Chromium or Chrome.');
  return found;
}

/** Starts a Chromium that can look up no other host. Its camera plays `cameraFile` (y4m), if given. */
export const launchChromium = ({ cameraFile } = {}) =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-quic',
      `--host-resolver-rules=MAP ${UNTRUSTED_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost`,
      '--use-fake-device-for-media-stream',
      ...(cameraFile ? [`--use-file-for-fake-video-capture=${cameraFile}`] : []),
    ],
  });
