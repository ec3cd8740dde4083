const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** React Native's Jest environment with real Skia (CanvasKit) as the global that Skia reads. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  #timers = [];

  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit();
    this.global.setTimeout = (...parameters) => {
      const timer = setTimeout(...parameters);
      this.#timers.push(timer);
      return timer;
    };
  }

  /** The timeouts of operations that a test left stalled would otherwise keep Jest running. */
  async teardown() {
    this.#timers.forEach(clearTimeout);
    await super.teardown();
  }
};
