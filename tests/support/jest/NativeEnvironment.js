const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

// Runs outside Jest's sandbox, where the preset has not replaced Node's globals and module loader.
module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeGlobals = {
      AbortController,
      AbortSignal,
      Blob,
      fetch,
      FormData,
      Headers,
      Request,
      Response,
      TextDecoder,
      URL,
      URLSearchParams,
    };
    this.global.requireInNode = require;
  }
};
