import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addMovableCamera, writeCameraFile } from './camera.js';
import { launchChromium } from './chromium.js';
import { watchForProblems } from './guard.js';

const PATIENCE_MS = 20_000;

/** Signs in through the screen of either app, and waits until that screen has gone. */
export async function signIn(page, { email, password }) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  const passwordField = page.getByLabel('Password', { exact: true });
  await passwordField.fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await passwordField.waitFor({ state: 'hidden' });
}

/** Waits until the phone app's service worker holds all that a start without signal needs. */
export const waitUntilStored = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** Saves NAME.png in the folder that SCREENSHOTS names. Without that setting it does nothing. */
export async function screenshot(page, name) {
  if (!process.env.SCREENSHOTS) return;
  await page.screenshot({ path: path.join(process.env.SCREENSHOTS, `${name}.png`), animations: 'disabled' });
}

/**
 * Chromium for one test `t`, against the server at `url`. It closes when the test ends, and fails the test
 * if a page threw or tried to reach an origin other than that one and `otherOrigins`.
 *
 * With `filmedLabel` (a QR text or an image) phones see it through Chromium's own camera feed.
 * Without, each phone has `showLabel(text | image | null)`.
 */
export async function startBrowser(t, url, { filmedLabel, otherOrigins = [] } = {}) {
  const folder = await mkdtemp(path.join(tmpdir(), 'eqi-browser-'));
  const cameraFile = filmedLabel && path.join(folder, 'camera.y4m');
  if (cameraFile) await writeCameraFile(cameraFile, filmedLabel);
  const browser = await launchChromium({ cameraFile });
  const problems = [];
  t.after(async () => {
    await browser.close();
    await rm(folder, { recursive: true });
    // A hook that throws stops those after it, which would leave servers running. So this one goes last.
    t.after(() => assert.deepEqual(problems, []));
  });

  async function newContext(options) {
    const context = await browser.newContext({ baseURL: url, locale: 'en-GB', ...options });
    context.setDefaultTimeout(PATIENCE_MS);
    await watchForProblems(context, [url, ...otherOrigins], problems);
    return context;
  }

  async function visit(context, address, person) {
    const page = await context.newPage();
    await page.goto(address);
    if (person) await signIn(page, person);
    return { page, context, screenshot: (name) => screenshot(page, name) };
  }

  /** A phone with storage of its own, signed in `as` that person if given. Other options go to Playwright. */
  async function openPhone({ as, width = 390, height = 844, cameraAllowed = true, ...options } = {}) {
    const context = await newContext({
      viewport: { width, height },
      isMobile: true,
      hasTouch: true,
      permissions: cameraAllowed ? ['camera'] : [],
      ...options,
    });
    const showLabel = cameraFile ? undefined : await addMovableCamera(context);
    const phone = await visit(context, '/app/', as);
    return {
      ...phone,
      showLabel,
      async goOffline() {
        await waitUntilStored(context.pages()[0]);
        await context.setOffline(true);
      },
      goOnline: () => context.setOffline(false),
    };
  }

  /** The web app on a computer, at `address`. */
  async function openDesktop({ as, address = '/', ...options } = {}) {
    return visit(await newContext({ viewport: { width: 1280, height: 800 }, ...options }), address, as);
  }

  return { openPhone, openDesktop };
}
