const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env.js');

// Inside the phone presets `fetch` is a stub and ES modules cannot load, so both come from here.
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    this.global.setTimeout = (...call) => {
      this.timers.push(new WeakRef(setTimeout(...call)));
      return this.timers.at(-1).deref();
    };
    this.global.outsideJest = {
      fetch,
      async startTestServer(overrides) {
        const { startTestServer } = await import('../testServer.js');
        return startTestServer(overrides);
      },
    };
  }

  // The charts leave timers running, which would crash the next test file.
  async teardown() {
    for (const timer of this.timers) clearTimeout(timer.deref());
    await super.teardown();
  }
};
