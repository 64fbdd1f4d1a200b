import {parseArgs} from 'node:util';
import {DEFAULT_FUNCTIONS_REGION} from '@postnook/domain/shared/cloudFunctions';
import {getFirestore} from 'firebase-admin/firestore';
import {runChecks} from './deployment/runChecks';
import {initializeOperatorApp} from './operatorApp';

const USAGE = `Usage: npm run deployment:check -- --project <Firebase project id> [--region <region> | --functions-url <URL>]

Checks a deployed project, and names the fix for each failure. It sends no e-mail.
Needs Application Default Credentials for the project. The default region is ${DEFAULT_FUNCTIONS_REGION}.`;

async function runCommand() {
  const {values: options} = parseArgs({
    options: {
      project: {type: 'string'},
      region: {type: 'string', default: DEFAULT_FUNCTIONS_REGION},
      'functions-url': {type: 'string'},
    },
  });
  if (!options.project) throw new Error(USAGE);
  const functionsUrl = options['functions-url'] ?? `https://${options.region}-${options.project}.cloudfunctions.net`;

  const firestore = getFirestore(initializeOperatorApp(options.project));
  const results = await runChecks(firestore, functionsUrl.replace(/\/$/, ''));
  for (const {name, problem, fix} of results) {
    console.log(problem === null ? `Passed: ${name}` : `Failed: ${name}\n  ${problem}\n  Fix: ${fix}`);
  }
  if (results.some(({problem}) => problem !== null)) throw new Error('Apply the fixes, and run this check again.');
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
