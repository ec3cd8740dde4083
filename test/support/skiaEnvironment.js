const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** React Native's Jest environment with real Skia (CanvasKit) as the global that Skia reads. */
module.exports = class SkiaEnvironment extends ReactNativeEnvironment {
  #timerIds = [];

  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit();
    this.global.setTimeout = (...parameters) => {
      const timer = setTimeout(...parameters);
      // Keeping only the id lets the callback be collected.
      this.#timerIds.push(Number(timer));
      return timer;
    };
  }

  /** The timeouts of operations that a test left stalled would otherwise keep Jest running. */
  async teardown() {
    this.#timerIds.forEach(clearTimeout);
    await super.teardown();
  }
};
