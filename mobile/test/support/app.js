import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App.js';
import { announceNetwork } from './device.js';

const { startStandIn, createWorld } = globalThis.outsideSandbox;
const running = [];

afterEach(async () => {
  await Promise.all(running.splice(0).map((standIn) => standIn.close()));
});

/**
 * The real server, and a site with one person in each role, until the test ends.
 *
 *   const { world, standIn, goOffline } = await startSite();
 *   const crane = await world.addMachine({ type: 'Mobile crane' });
 *   await launchAs(world, world.inspector);
 *   await press('Scan QR');
 *   await camera.show(labelPayload(crane.qr_code));
 */
export async function startSite({ timeZone, ...standInOptions } = {}) {
  const standIn = await startStandIn(standInOptions);
  running.push(standIn);
  const world = await createWorld(standIn, { timeZone });

  const setSignal = (connected) => {
    standIn.switches.offline = !connected;
    return announceNetwork(connected);
  };
  return { standIn, world, goOffline: () => setSignal(false), goOnline: () => setSignal(true) };
}

/** Starts the app on whatever the phone has stored. */
export async function launch() {
  render(<App />);
  await act(async () => {});
}

/** Ends the app without warning, and starts it again. */
export function relaunch() {
  screen.unmount();
  return launch();
}

/** Waits for the button of this name, and presses it. */
export async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

/** Waits for the field with this label, and replaces its text. */
export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(field, text));
}

/** Fills in the Sign in screen, and waits until it has gone. */
export async function signIn({ url }, { email, password }) {
  await type('Server address', url);
  await type('Email', email);
  await type('Password', password);
  await press('Sign in');
  await waitFor(() => expect(screen.queryByLabelText('Password')).not.toBeOnTheScreen());
}

export async function launchAs(world, person) {
  await launch();
  await signIn(world, person);
}
