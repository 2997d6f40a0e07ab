// Takes the README's pictures from the demo site, in Chromium.
import sharp from 'sharp';
import { withScope } from '../bench/support/scope.js';
import { startBrowser } from '../e2e/support/browser.js';
import { answer, answerAllOk, itemCard, shown, tap } from '../e2e/support/checklist.js';
import { button, choosePhotos } from '../e2e/support/faults.js';
import { startDemo } from '../e2e/support/demo.js';
import { drawPhoto } from './demo/photo.js';
import { fromRoot } from './lib/run.js';

const SCALE = 2;
const GAP = 16 * SCALE;
const HOSES = 4;

async function picture(page, landmark) {
  await landmark.waitFor();
  await page.waitForLoadState('networkidle');
  return page.screenshot({ animations: 'disabled' });
}

const save = (name, image) => image.png({ palette: true }).toFile(fromRoot('docs/images', `${name}.png`));

async function inspectWithoutSignal({ page, goOffline, goOnline }) {
  await goOffline();
  await tap(page, 'Pick machine');
  await tap(page, /^EX-001 ·/);
  await answer(page, 1, 'OK');
  await answer(page, 2, 'OK');
  const checklist = await picture(page, itemCard(page, 1));

  await answerAllOk(page, { except: [1, 2, HOSES] });
  await answer(page, HOSES, 'NG');
  await itemCard(page, HOSES).getByRole('textbox').fill('Boom hose is dripping at the clamp.');
  await choosePhotos(page, 'Camera', [await drawPhoto()]);
  await itemCard(page, HOSES).evaluate((card) => card.scrollIntoView({ block: 'center' }));
  const fault = await picture(page, button(page, 'Photo 1').locator('img'));

  await tap(page, 'Submit');
  await tap(page, 'Got it');
  const picker = await picture(page, shown(page, /^Not sent yet/));
  await tap(page, 'Back');
  const home = await picture(page, shown(page, /1 queued/));
  await goOnline();
  await shown(page, /1 queued/).waitFor({ state: 'hidden' });
  return [home, checklist, fault, picker];
}

await withScope(async (scope) => {
  const { url, password } = await startDemo(scope);
  const { openPhone, openDesktop } = await startBrowser(scope, url);
  const as = (role) => ({ as: { email: `${role}@example.com`, password }, deviceScaleFactor: SCALE });
  const screens = await inspectWithoutSignal(await openPhone(as('inspector')));
  await save('phone', sharp(screens, { join: { across: screens.length, shim: GAP, background: '#7c848b' } }));

  const { page } = await openDesktop(as('approver'));
  await save('web', sharp(await picture(page, page.getByRole('table', { name: 'Machines' }))));
});
