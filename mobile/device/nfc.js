import { readLabelPayload } from '@eqi/core/labels';
import NfcManager, { Ndef, NfcError, NfcEvents, NfcTech } from 'react-native-nfc-manager';

// A blank or unformatted tag has no NDEF, and is still known by its hardware id.
const TECHNOLOGIES = [NfcTech.Ndef, NfcTech.NfcA, NfcTech.NfcV];
const PROMPT = { alertMessage: 'Hold the top of the phone to the machine’s tag.' };
const UTF_16_FLAG = 0x80;

const watchers = new Set();
let starting;
let closing = Promise.resolve();
let currentRead = null;

NfcManager.setEventListener(NfcEvents.StateChanged, () => watchers.forEach((watcher) => watcher()));

/** Resolves to 'ready', 'off' or 'unsupported'. iOS has no switch, so it is never 'off'. */
export async function nfcState() {
  if (!(await NfcManager.isSupported())) return 'unsupported';
  await (starting ??= NfcManager.start());
  return (await NfcManager.isEnabled()) ? 'ready' : 'off';
}

/** Calls `watcher` when NFC is switched on or off. Gives the function that stops it. */
export function watchNfcSwitch(watcher) {
  watchers.add(watcher);
  return () => void watchers.delete(watcher);
}

// The library reads all text as UTF-8. A code is ASCII, so in UTF-16 only zeros and a byte order mark are extra.
function textOf({ payload: [status, ...bytes] }) {
  const kept = status & UTF_16_FLAG ? bytes.filter((byte) => byte > 0 && byte < 0xfe) : bytes;
  return Ndef.text.decodePayload([status, ...kept]) ?? '';
}

function payloadOf({ ndefMessage }) {
  const texts = (ndefMessage ?? [])
    .filter((record) => Ndef.isType(record, Ndef.TNF_WELL_KNOWN, Ndef.RTD_TEXT))
    .map(textOf);
  return texts.find(readLabelPayload) ?? (texts[0] || null);
}

/** Ends any read, which then resolves to null. */
export function stopReading() {
  currentRead = null;
  closing = closing.then(() => NfcManager.cancelTechnologyRequest());
}

/** Waits for a tag. Resolves to `{payload, tagId}`, either of which may be null, or to null when cancelled. */
export async function readTag() {
  stopReading();
  const read = (currentRead = Symbol());
  // Android lets go of the reader a second after a read, which would deafen one that began meanwhile.
  await closing;
  if (read !== currentRead) return null;
  try {
    await NfcManager.requestTechnology(TECHNOLOGIES, PROMPT);
    const tag = await NfcManager.getTag();
    return read === currentRead ? { payload: payloadOf(tag), tagId: tag.id || null } : null;
  } catch (error) {
    const wasEnded = error instanceof NfcError.UserCancel || error instanceof NfcError.Timeout;
    if (wasEnded || read !== currentRead) return null;
    throw new Error('The tag could not be read. Hold the phone still against it.', { cause: error });
  } finally {
    if (read === currentRead) stopReading();
  }
}
