const {TestEnvironment} = require('jest-environment-node');
const XMLHttpRequest = require('xhr2');

/** Keeps working network APIs, which the Expo preset replaces with stubs, so that tests can reach the emulators. */
module.exports = class EmulatorEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.networkGlobals = {fetch, Headers, Request, Response, AbortController, AbortSignal, XMLHttpRequest};
  }
};
