import {once} from 'node:events';
import {runScript} from './lib/processes';
import {startEmulators} from './lib/services';

runScript(async () => {
  await startEmulators();
  console.log('The Auth and Firestore emulators are running, for single test files. Ctrl-C stops them.');
  await once(process, 'SIGINT');
});
