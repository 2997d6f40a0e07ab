import { labelPayload } from '@eqi/core/labels';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchAs, press, startSite } from '../support/app.js';
import { nfc } from '../support/nfc.js';
import { addShortMachine, storedInspections, submitAllOk } from '../support/shortSheets.js';

const TAG_ID = '04A1B2C3D4E580';

// Short well-known records as the NFC Forum lays them out: flags, type length, payload length, type, payload.
function ndefMessage(...records) {
  return records.flatMap(([type, payload], index) => {
    const flags = 0x11 | (index === 0 ? 0x80 : 0) | (index === records.length - 1 ? 0x40 : 0);
    return [flags, 1, payload.length, type.charCodeAt(0), ...payload];
  });
}
const text = (value, language = 'en') => ['T', [language.length, ...Buffer.from(language + value)]];
const utf16Text = (value) => ['T', [0x82, ...Buffer.from('en'), ...Buffer.from(`\ufeff${value}`, 'utf16le')]];
const link = () => ['U', [0x04, ...Buffer.from('example.com')]];

async function openReader({ offline = false } = {}) {
  const site = await startSite();
  const crane = await addShortMachine(site.world, { mgmt_no: 'MC-003', nfc_tag_id: '04:a1:b2:c3:d4:e5:80' });
  const untagged = await addShortMachine(site.world, { mgmt_no: 'MC-004', nfc_tag_id: '' });
  await launchAs(site.world, site.world.inspector);
  await screen.findByText('0 of 2');
  if (offline) await site.goOffline();
  await press('Read NFC');
  return { ...site, crane, untagged };
}

async function expectChecklistOf(number) {
  await screen.findByRole('heading', { name: 'Checklist' });
  expect(screen.getByText(`${number} · Mobile crane`)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Pre-use' })).toBeChecked();
  expect(nfc.isListening()).toBe(false);
}

test('check 3: a tag opens the checklist without signal, and after Submit the reader is ready for the next', async () => {
  const { world, crane, untagged, goOnline } = await openReader({ offline: true });
  await nfc.tap({ id: TAG_ID, bytes: ndefMessage(text(labelPayload(crane.qr_code))) });
  await expectChecklistOf('MC-003');
  await submitAllOk();
  await screen.findByText('MC-003 saved · 1 of 2 today');
  await goOnline();
  await screen.findByText('MC-003 sent · 1 of 2 today');
  expect(await storedInspections(world)).toMatchObject([{ machine_id: crane.id, method: 'nfc' }]);

  await nfc.tap({ id: '0455', bytes: ndefMessage(text(labelPayload(untagged.qr_code))) });
  await expectChecklistOf('MC-004');
});

test('the code is found among other records, in any language or encoding, and comes before the hardware id', async () => {
  const { untagged } = await openReader();
  const code = labelPayload(untagged.qr_code);
  for (const records of [[link(), text('移動式クレーン', 'ja'), text(code, 'en-GB')], [utf16Text(code)]]) {
    await nfc.tap({ id: TAG_ID, bytes: ndefMessage(...records) });
    await expectChecklistOf('MC-004');
    await press('Back');
  }
});

test('a tag with no code is known by its hardware id, whatever its case and colons', async () => {
  await openReader();
  for (const bytes of [undefined, ndefMessage(link()), ndefMessage(text('Hire asset 17'))]) {
    await nfc.tap({ id: TAG_ID, bytes });
    await expectChecklistOf('MC-003');
    await press('Back');
  }
});

test('S3: a tag with no text record and no id matches no machine, not even one with no tag id', async () => {
  await openReader();
  const refusals = [
    [{}, 'Not an inspection code'],
    [{ id: '' }, 'Not an inspection code'],
    [{ id: '0499', bytes: ndefMessage(text('hello')) }, 'Not an inspection code'],
    [{ id: '0499' }, 'Unknown machine'],
  ];
  for (const [tag, refusal] of refusals) {
    await nfc.tap(tag);
    await screen.findByText(refusal);
    expect(screen.queryByRole('heading', { name: 'Checklist' })).toBeNull();
    await press('Read a tag');
  }
});

test('a read that fails or is cancelled can be tried again, and leaving ends it', async () => {
  await openReader();
  await nfc.loseTag();
  await screen.findByText(/The tag could not be read/);
  await press('Read a tag');
  await nfc.cancel();
  await screen.findByText('Not reading');
  expect(screen.queryByText(/The tag could not be read/)).toBeNull();
  await press('Read a tag');
  await waitFor(() => expect(nfc.isListening()).toBe(true));
  await press('Back');
  await waitFor(() => expect(nfc.isListening()).toBe(false));
});

test('check 3: on a device without NFC the button is disabled', async () => {
  nfc.reset('unsupported');
  const { world } = await startSite();
  await launchAs(world, world.inspector);
  expect(await screen.findByRole('button', { name: 'Read NFC. No NFC on this device' })).toBeDisabled();
});

// iOS has no switch for NFC.
if (Platform.OS === 'android') {
  test('with NFC off the button says so, and comes back when it is switched on', async () => {
    nfc.reset('off');
    const { world } = await startSite();
    await launchAs(world, world.inspector);
    expect(await screen.findByRole('button', { name: /NFC is off/ })).toBeDisabled();
    await nfc.flipSwitch(true);
    await screen.findByRole('button', { name: 'Read NFC', disabled: false });
  });
}
