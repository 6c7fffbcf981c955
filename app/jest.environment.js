const PhoneEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const loadCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

/** React Native's environment with a real Skia, so that tests read the paths that a chart draws. */
module.exports = class extends PhoneEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await loadCanvasKit({});
  }
};
