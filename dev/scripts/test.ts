import {runCommand, runScript} from './lib/processes';
import {clearFirestore, startEmulators} from './lib/services';

runScript(async () => {
  await Promise.all([runCommand(['vitest', 'run', '--project', 'unit']), startEmulators()]);
  await runCommand(['vitest', 'run', '--project', 'isolated']);
  await runCommand(['vitest', 'run', '--project', 'emulator']);
  // The emulator scans whole collections, so the earlier tests' documents would slow every screen.
  await clearFirestore();
  await runCommand(['jest', '--config', 'mobile/jest.config.js']);
});
