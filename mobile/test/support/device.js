// The phone as the screens see it: its network, storage and keychain, and whether the app is in front.
import AsyncStorage from '@react-native-async-storage/async-storage';
import netInfoMock from '@react-native-community/netinfo/jest/netinfo-mock.js';
import { act } from '@testing-library/react-native';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const WIFI = { type: 'wifi', isConnected: true, isInternetReachable: true, details: {} };
const NO_SIGNAL = { type: 'none', isConnected: false, isInternetReachable: false, details: null };

const networkListeners = new Set();
const appStateListeners = new Set();
const keychain = new Map();
let network = WIFI;

function listen(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

const watchNetwork = (listener) => listen(networkListeners, listener);

export const netInfoModule = {
  ...netInfoMock,
  fetch: async () => network,
  refresh: async () => network,
  addEventListener(listener) {
    listener(network);
    return watchNetwork(listener);
  },
  useNetInfo: () => useSyncExternalStore(watchNetwork, () => network),
};

function checkedKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`SecureStore refuses the key "${key}".`);
  return key;
}

export const secureStoreModule = {
  getItemAsync: async (key) => keychain.get(checkedKey(key)) ?? null,
  setItemAsync: async (key, value) => void keychain.set(checkedKey(key), value),
  deleteItemAsync: async (key) => void keychain.delete(checkedKey(key)),
};

/** Tells the app that signal came or went. It does not cut the server off: see `goOffline` in app.js. */
export async function announceNetwork(connected) {
  network = connected ? WIFI : NO_SIGNAL;
  await act(async () => networkListeners.forEach((listener) => listener(network)));
}

/** Moves the app to 'background' or 'active'. */
export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => appStateListeners.forEach((listener) => listener(state)));
}

const workingWrite = AsyncStorage.multiSet.getMockImplementation();
const mendStorage = () => AsyncStorage.multiSet.mockImplementation(workingWrite);

/** Makes storage refuse every write, and gives the function that mends it. */
export function breakStorage() {
  AsyncStorage.multiSet.mockRejectedValue(new Error('disk full'));
  return mendStorage;
}

export function resetDevice() {
  mendStorage();
  network = WIFI;
  keychain.clear();
  AppState.currentState = 'active';
  AppState.addEventListener = (event, listener) => ({
    remove: listen(event === 'change' ? appStateListeners : new Set(), listener),
  });
}
