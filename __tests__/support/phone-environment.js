const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

// Both are WebAssembly and load once a worker, outside Jest's module system.
const engines = Promise.all([
  loadCanvasKit(),
  import('@sqlite.org/sqlite-wasm').then((module) => module.default()),
]);

/** Gives the stand-ins for Skia and SQLite the real engines to run on. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    [this.global.CanvasKit, this.global.SQLite] = await engines;
  }
};
