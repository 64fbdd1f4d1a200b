import {parseArgs} from 'node:util';
import {getFirestore} from 'firebase-admin/firestore';
import {migrateData} from '../src/migrations/migrateData';
import {initializeOperatorApp} from './operatorApp';

const USAGE = `Usage: npm run data:migrate -- --project <Firebase project id> [--dry-run]

Brings the stored documents to this release's data version, and rebuilds their index fields. Run it after each
deployment. It continues where an interrupted run stopped, and is safe to run twice.
Needs Application Default Credentials for the project.`;

async function runCommand() {
  const {values} = parseArgs({options: {project: {type: 'string'}, 'dry-run': {type: 'boolean', default: false}}});
  const {project: projectId, 'dry-run': isDryRun} = values;
  if (!projectId) throw new Error(USAGE);

  const firestore = getFirestore(initializeOperatorApp(projectId));
  const {changedCount, unreadableCount} = await migrateData(firestore, {isDryRun, reportProgress: console.log});
  console.log(isDryRun ? `Dry run: ${changedCount} documents to change.` : `Done: ${changedCount} documents changed.`);
  if (unreadableCount > 0) {
    throw new Error(`Unreadable documents, left as they were: ${unreadableCount}. Correct them and run this again.`);
  }
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
