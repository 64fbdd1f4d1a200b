import {runCommand, runScript} from './lib/processes';
import {startEmulators} from './lib/services';

// The screen tests get new emulators, which hold no document, listener or lock from the server's tests.
runScript(async () => {
  await startEmulators();
  await runCommand(['jest', '--config', 'mobile/jest.config.js']);
});
