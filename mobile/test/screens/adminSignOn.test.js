import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAuthSessionAsync } from 'expo-web-browser';
import { launch, press, startSite, type } from '../support/app.js';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

let provider;
afterEach(() => provider.close());

/** The system's browser, in which someone signs in at the real provider. */
const signInInBrowser = (email) =>
  openAuthSessionAsync.mockImplementationOnce(async (address, returnAddress) => {
    const url = await provider.signInAt(address, email);
    return url.startsWith(returnAddress) ? { type: 'success', url } : { type: 'dismiss' };
  });

test('the installed app offers single sign-on once the server is typed, and survives a cancel and a refusal', async () => {
  provider = await globalThis.outsideSandbox.startProvider();
  const { world } = await startSite({ env: provider.env });
  provider.register(world.url);
  await launch();
  await type('Server address', world.url);
  expect(screen.queryByRole('button', { name: 'Use single sign-on' })).toBeNull();
  await act(async () => fireEvent(screen.getByLabelText('Server address'), 'blur'));

  openAuthSessionAsync.mockResolvedValueOnce({ type: 'cancel' });
  const signOn = async () => {
    await screen.findByRole('button', { name: 'Use single sign-on', busy: false });
    await press('Use single sign-on');
  };
  await signOn();
  await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalled());
  signInInBrowser('stranger@example.com');
  await signOn();
  expect(await screen.findByText(/has not been invited/)).toBeOnTheScreen();

  signInInBrowser(world.inspector.email);
  await signOn();
  expect(await screen.findByRole('button', { name: 'Sign out Demo Inspector' })).toBeOnTheScreen();
});
