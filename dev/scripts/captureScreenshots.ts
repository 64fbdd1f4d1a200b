import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {launchBrowser} from '../../e2e/support/browser';
import {createScenarioTools, type Scenario} from '../../e2e/support/scenario';
import {PORTS} from '../config';
import {startTestBackend} from '../testing/testBackend';
import {SetupError, isListening, requireFreePorts} from './lib/prerequisites';
import {runScript} from './lib/processes';
import {clearFirestore, startEmulators, startExpo} from './lib/services';

const SCENARIO_DIRECTORY = path.resolve('e2e/screenshots');

// Usage: npm run screenshots:capture -- [scenario name ...]. It shares the services of a running `npm run emulators`.
runScript(async () => {
  const allNames = (await readdir(SCENARIO_DIRECTORY)).map(fileName => path.parse(fileName).name);
  const names = process.argv.length > 2 ? process.argv.slice(2) : allNames;

  // A Functions emulator's trigger would take the e-mails that the scenarios read from their own inbox.
  await requireFreePorts([PORTS.functions]);
  if (!(await isListening(PORTS.firestore))) await startEmulators();
  if (!(await isListening(PORTS.preview))) await startExpo('preview');
  const [backend, browser] = await Promise.all([startTestBackend(), launchBrowser()]);

  const failedNames: string[] = [];
  for (const name of names) {
    try {
      const scenario: {default: Scenario} = await import(path.join(SCENARIO_DIRECTORY, `${name}.ts`));
      await scenario.default(createScenarioTools(browser, backend));
      console.log(`Captured ${name}`);
    } catch (error) {
      failedNames.push(name);
      console.error(error);
      await browser
        .contexts()
        .at(-1)
        ?.pages()[0]
        ?.screenshot({path: `screenshots/failed-${name}.png`});
    }
    await Promise.all(browser.contexts().map(context => context.close()));
    await backend.reset();
    // The emulator scans whole collections, so one scenario's documents would slow the next.
    await clearFirestore();
  }
  await browser.close();
  if (failedNames.length > 0) throw new SetupError(`Failed: ${failedNames.join(', ')}. See screenshots/failed-*.png.`);
});
