import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';

/** Jest's sandbox imitates a phone and can't load the server, so the server starts out here. */
export default class EnvironmentWithServer extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { startStandIn } = await import('../../../server/test/support/standIn.js');
    const { createWorld } = await import('../../../server/test/support/world.js');
    // Loaded on demand, since few tests need it.
    const startProvider = async () =>
      (await import('../../../server/test/support/provider.js')).startProvider();
    this.global.outsideSandbox = { startStandIn, createWorld, startProvider };
  }
}
