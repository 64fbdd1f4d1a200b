import {runCommand, runScript} from './lib/processes';
import {startEmulators} from './lib/services';

runScript(async () => {
  await Promise.all([runCommand(['vitest', 'run', '--project', 'unit']), startEmulators()]);
  await runCommand(['vitest', 'run', '--project', 'isolated']);
  await runCommand(['vitest', 'run', '--project', 'emulator']);
  await runCommand(['jest', '--config', 'mobile/jest.config.js']);
});
