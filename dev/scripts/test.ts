import {runCommand, runScript} from './lib/processes';
import {startEmulators} from './lib/services';

runScript(async () => {
  await runCommand(['vitest', 'run', '--project', 'unit']);
  await startEmulators();
  await runCommand(['vitest', 'run', '--project', 'emulator']);
  await runCommand(['jest', '--config', 'mobile/jest.config.js']);
});
