import {getFirestore} from 'firebase-admin/firestore';
import {getEmulatorApp} from '../functions/emulatorApp';
import {startListenerRefresh} from '../testing/listenerRefresh';
import {findChromium} from './lib/prerequisites';
import {runCommand, runScript} from './lib/processes';
import {buildDevFunctions, startEmulators, startExpo, startInbox} from './lib/services';

runScript(async () => {
  findChromium();
  await Promise.all([
    startEmulators({functionsDirectory: await buildDevFunctions()}),
    startInbox(),
    startExpo('preview'),
  ]);
  startListenerRefresh(() => getFirestore(getEmulatorApp()));
  await runCommand(['vitest', 'run', '--project', 'e2e', '--no-file-parallelism', ...process.argv.slice(2)]);
});
