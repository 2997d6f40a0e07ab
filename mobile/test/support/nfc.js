// The phone's NFC radio. Above it runs the real react-native-nfc-manager, with its own NDEF decoder.
import { act, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const CANCELLED = Platform.OS === 'ios' ? 'NFCError:200' : 'cancelled';

let state;
let request;
let heldTag;

const answering =
  (answer) =>
  (...args) =>
    args.at(-1)(null, answer());

function endRequest(error) {
  const pending = request;
  request = null;
  pending?.(error);
}

NativeModules.NfcManager = {
  addListener() {},
  removeListeners() {},
  start: answering(() => {}),
  isSupported: answering(() => state !== 'unsupported'),
  isEnabled: answering(() => state === 'ready'),
  hasTagEventRegistration: answering(() => true),
  getTag: answering(() => heldTag),
  cancelTechnologyRequest: answering(() => endRequest(CANCELLED)),
  requestTechnology(technologies, options, callback) {
    if (request) callback('You can only issue one request at a time');
    else request = callback;
  },
};

async function whenListening(task) {
  await waitFor(() => expect(nfc.isListening()).toBe(true));
  await act(async () => task());
}

export const nfc = {
  /** `next` is 'ready', 'off' or 'unsupported'. */
  reset(next = 'ready') {
    state = next;
    request = null;
  },
  async flipSwitch(isOn) {
    state = isOn ? 'ready' : 'off';
    await act(async () => DeviceEventEmitter.emit('NfcManagerStateChanged', { state: isOn ? 'on' : 'off' }));
  },
  isListening: () => request !== null,
  /** Waits for a read, then holds a tag to the phone. `bytes` are its NDEF message, if it has one. */
  tap: ({ id, bytes }) =>
    whenListening(() => {
      const { Ndef } = require('react-native-nfc-manager');
      heldTag = { id, ...(bytes && { ndefMessage: Ndef.decodeMessage(bytes) }) };
      endRequest(null);
    }),
  cancel: () => whenListening(() => endRequest(CANCELLED)),
  loseTag: () => whenListening(() => endRequest('NFCError:100')),
};
