import {parseArgs} from 'node:util';
import {emailSchema} from '@postnook/domain/shared/fields';
import {getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';
import {z} from 'zod';
import {grantSupport} from '../src/auth/grantSupport';
import {createDatabase} from '../src/shared/database';
import {initializeOperatorApp} from './operatorApp';

const USAGE = `Usage: npm run support:grant -- --project <Firebase project id> --email <address>

Makes the address a provider support account, which can run "npm run organisation:create".
Needs Application Default Credentials for the project.`;

const optionsSchema = z.object({project: z.string().min(1), email: emailSchema});

async function runCommand() {
  const {values} = parseArgs({options: {project: {type: 'string'}, email: {type: 'string'}}});
  const {data: options, error} = optionsSchema.safeParse(values);
  if (error) throw new Error(`${z.prettifyError(error)}\n\n${USAGE}`);

  const app = initializeOperatorApp(options.project);
  await grantSupport({auth: getAuth(app), database: createDatabase(getFirestore(app))}, options.email);
  console.log(`${options.email} is a support account of ${options.project}.`);
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
