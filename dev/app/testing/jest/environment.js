const {TestEnvironment} = require('jest-environment-node');

/** Keeps Node's `fetch`, which the Expo preset replaces with a stub, so that tests can reach the emulators. */
module.exports = class EmulatorEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.nodeFetchGlobals = {fetch, Headers, Request, Response, AbortController, AbortSignal};
  }
};
