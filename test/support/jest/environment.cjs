const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js');

// Inside the phone presets `fetch` is a stub and ES modules cannot load, so both come from here.
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.outsideJest = {
      fetch,
      async startTestServer(overrides) {
        const { startTestServer } = await import('../testServer.js');
        return startTestServer(overrides);
      },
    };
  }
};
