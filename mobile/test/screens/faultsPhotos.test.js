import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking } from 'react-native';
import { photoFiles } from '../../device/photoFiles';
import { launchAs, press, relaunch, type } from '../support/app.js';
import { camera } from '../support/camera.js';
import { noButton, pressIn, see, startWithMachine } from '../support/faults.js';
import { photos, PORTRAIT } from '../support/photos.js';
import { answer, choose, itemCard, pick } from '../support/sheet.js';

const tile = (scope = screen) => scope.findByRole('button', { name: 'Photo 1' });
const drawnUris = () => screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri);
const idOf = ({ uri }) => uri.match(/([^/]+)\.jpg$/)[1];

async function openReport(items) {
  const site = await startWithMachine(items);
  await launchAs(site.world, site.world.inspector);
  await pick(site.machine);
  await answer('NG', 'OK');
  await choose('Usable with caution');
  return site;
}

const expectStoredPhotos = ({ storedFaults }) =>
  waitFor(async () =>
    expect(await storedFaults()).toMatchObject([{ reports: [{ photo_ids: photos.kept().map(idOf) }] }]),
  );

test('P2: photos are kept upright at 1600 px, never enlarged, and a corrupt one costs no other', async () => {
  await openReport();
  await press('Library');
  await photos.give(PORTRAIT, { isCorrupt: true }, { width: 640, height: 480 });
  await see(/could not be read as a photo/);
  await see('2 of 5');
  expect(photos.kept()).toMatchObject([
    { width: 1200, height: 1600, format: 'jpeg' },
    { width: 640, height: 480, format: 'jpeg' },
  ]);

  await press('Photo 2');
  await see('Photo 2 of 2');
  await press('Close photo');
  await press('Remove photo 1');
  await press('Remove photo');
  await waitFor(() => expect(drawnUris()).toEqual([photos.kept()[1].uri]));
});

test('P3: after a kill behind the camera the draft returns whole, and the photo joins its own report', async () => {
  await openReport([1, 2, 3, 4, 5].map((number) => ({ text: `Lamp ${number}`, answer: 'okng' })));
  await type('Comment', 'Faint');
  await press('Camera');
  await photos.give();
  await answer('NG', 'OK', 'OK', 'N/A', 'OK', 'OK', 'NG');
  await pressIn(await itemCard(7), 'Camera');
  await photos.giveAfterKill(PORTRAIT);

  await relaunch();
  await press(/^Finish M1/);
  await see('7 of 7 answered');
  await tile(await itemCard(7));
  expect((await itemCard(1)).getByText('0 of 5')).toBeOnTheScreen();
  expect((await itemCard(1)).getByLabelText('Comment')).toHaveDisplayValue('Faint');
});

test('P3: a correction that holds nothing yet still gets its photo, when only the screens were rebuilt', async () => {
  const { world, report } = await startWithMachine();
  await report('Horn');
  await launchAs(world, world.repairer);
  await press('Open faults: 1');
  await press(/^M1 · Horn/);
  await press('Report correction');
  await press('Camera');
  await photos.waitForPicker();

  await relaunch();
  await screen.findByRole('button', { name: /^Finish the correction/ });
  await photos.give(PORTRAIT);
  await press(/^Finish the correction/);
  await tile();
});

test('P4: a queued photo shows and can be sent after the documents folder moves and the cache is emptied', async () => {
  const { goOffline } = await openReport();
  await goOffline();
  await press('Camera');
  await photos.give(PORTRAIT);
  await tile();
  await press('Submit');
  await see(/^M1 saved/);

  photos.updateApp();
  await relaunch();
  await press('Open faults: 1');
  await press(/^M1 · Horn/);
  const [kept] = photos.kept();
  await waitFor(() => expect(drawnUris()).toEqual([kept.uri]));
  expect(await photoFiles.formPart(idOf(kept))).toMatchObject({ uri: kept.uri, type: 'image/jpeg' });
});

test('a slow photo overwrites no text, and Submit waits for it', async () => {
  const site = await openReport();
  await press('Library');
  await type('Comment', 'Typed meanwhile');
  await press('Submit');
  await see('A photo is still being added');
  await photos.give(PORTRAIT);
  await expectStoredPhotos(site);
  expect(photos.kept()).toHaveLength(1);
  expect(await site.storedFaults()).toMatchObject([{ comment: 'Typed meanwhile' }]);
});

test('a photo that never comes holds no stop-use report back, and one that comes too late is owned up to', async () => {
  const { machineStatus } = await openReport();
  await choose('Stop use');
  await type('Comment', 'Dead');
  await press('Library');
  await press('Report now');
  await press('Go on without it');
  await see('The report has reached the server');
  await press('Got it');
  expect(await machineStatus()).toBe('out_of_service');
  await photos.give(PORTRAIT);
  await see('The photo was not added');
});

test('a denied camera and a full disk each say so, and leave the report intact', async () => {
  await openReport();
  await type('Comment', 'Faint');
  camera.deny();
  await press('Camera');
  await press('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  await see(/^The camera is not allowed\./);

  photos.fillDisk();
  await press('Library');
  await press('Submit');
  await photos.give(PORTRAIT);
  await see(/could not be saved \(No space left\)/);
  noButton('Photo 1');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Faint');
});
