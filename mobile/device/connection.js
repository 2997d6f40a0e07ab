import NetInfo from '@react-native-community/netinfo';

/** Calls `listener` when the phone joins a network or our server becomes reachable. Returns the way to stop. */
export function watchConnection(server, listener) {
  // Left alone, NetInfo would poll a third party's host.
  NetInfo.configure({ reachabilityUrl: `${server}/api/health`, reachabilityMethod: 'GET' });
  return NetInfo.addEventListener(({ isConnected }) => isConnected && listener());
}
