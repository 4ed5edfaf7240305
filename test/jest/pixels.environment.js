const initCanvasKit = require('canvaskit-wasm');
const { TestEnvironment } = require('jest-environment-node');

/** Loads CanvasKit outside Jest's sandbox, where it runs at full speed. */
module.exports = class PixelsEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    // CanvasKit tells its arguments apart with instanceof, so both sides need the same class.
    Object.assign(this.global, { CanvasKit: await initCanvasKit(), Float32Array });
  }
};
