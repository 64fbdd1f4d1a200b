import {randomUUID} from 'node:crypto';
import {readFile} from 'node:fs/promises';
import {checkDeploymentCallable} from '@postnook/domain/deployment/callables';
import {DATA_VERSION} from '@postnook/domain/migrations/dataVersion';
import {DEDICATED_CALLABLE_NAMES, SHARED_FUNCTION_NAME, getCallablePath} from '@postnook/domain/shared/cloudFunctions';
import {MINUTE_MS} from '@postnook/domain/shared/time';
import {attemptAsync} from 'es-toolkit';
import type {Firestore} from 'firebase-admin/firestore';
import {z} from 'zod';
import {getCheckPermitReference} from '../../src/deployment/checkDeployment';
import {readDataVersion} from '../../src/shared/dataVersion';
import {INVALID_LINK_PAGE} from '../../src/pages/noticePages';

const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;
// npm runs every script from the repository's root.
const SAMPLE_LABEL_PATH = 'functions/scripts/deployment/sampleLabel.jpg';
const SAMPLE_LABEL_VALUES = ['SUE KLOCKO', 'TBA310568030814'];

const FIX_BY_CHECK_NAME = {
  'Data version':
    'Check out the deployed release, sign in with "gcloud auth application-default login", and run "npm run data:migrate -- --project <id>".',
  Functions:
    'Pass the deployment\'s FUNCTIONS_REGION as --region. After a 404, deploy again; after a 403, give allUsers the role Cloud Run Invoker on that service; after a 500, read "firebase functions:log".',
  'Firestore access':
    "Give the functions' service account the roles Cloud Datastore User and Firebase Authentication Admin, and check that --project names the functions' project.",
  'Token signing':
    'Run "gcloud services enable iamcredentials.googleapis.com", and give the functions\' service account the role Service Account Token Creator on itself.',
  'SMTP login':
    'Correct the host, port, user or password with "firebase functions:secrets:set SMTP_URL", and deploy again. Google Cloud blocks port 25.',
  'Recipient pages': 'Set PAGES_URL in functions/.env to the public URL of the pages function, and deploy again.',
  'Label reader': 'Run "npm ci" and deploy again. If it still fails, read "firebase functions:log".',
};

type CheckName = keyof typeof FIX_BY_CHECK_NAME;

export interface CheckResult {
  name: CheckName;
  /** `null` when the check passed. */
  problem: string | null;
  fix: string;
}

const callableErrorSchema = z.object({error: z.object({status: z.enum(['UNAUTHENTICATED', 'NOT_FOUND'])})});

function createResult(name: CheckName, problem: string | null): CheckResult {
  return {name, problem, fix: FIX_BY_CHECK_NAME[name]};
}

async function runCheck(name: CheckName, findProblem: () => Promise<string | null>): Promise<CheckResult> {
  return createResult(name, await findProblem().catch(formatError));
}

/** `fetch` reports every network error as "fetch failed", with the reason as its cause. */
function formatError(error: Error): string {
  return error.cause ? `${error.message} (${error.cause})` : error.message;
}

function postCallable(url: string, data: object): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: {'Content-Type': 'application/json'},
    body: JSON.stringify({data}),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
}

async function findDataVersionProblem(firestore: Firestore): Promise<string | null> {
  const {migratedVersion} = await readDataVersion(firestore);
  if (migratedVersion === DATA_VERSION) return null;
  return `The data is at version ${migratedVersion}, and this release is at version ${DATA_VERSION}`;
}

/** A running function rejects an empty request with a callable error; Google's front end answers with HTML. */
async function findFunctionsProblem(functionsUrl: string): Promise<string | null> {
  const problems: string[] = [];
  for (const name of [SHARED_FUNCTION_NAME, ...DEDICATED_CALLABLE_NAMES]) {
    const response = await postCallable(`${functionsUrl}/${name}`, {});
    const [, body] = await attemptAsync(() => response.json());
    if (!callableErrorSchema.safeParse(body).success) problems.push(`${name} answered ${response.status}`);
  }
  return problems.length > 0 ? `At ${functionsUrl}, ${problems.join(', ')}` : null;
}

async function findPagesProblem(pagesUrl: string): Promise<string | null> {
  const response = await fetch(pagesUrl, {signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS)});
  const isRecipientPage = (await response.text()).includes(INVALID_LINK_PAGE.title);
  return isRecipientPage ? null : `${pagesUrl} answered ${response.status}, and not with a recipient page`;
}

function findLabelProblem(labelValues: string[]): string | null {
  const missingValue = SAMPLE_LABEL_VALUES.find(expected => !labelValues.some(text => text.toUpperCase() === expected));
  return missingValue ? `"${missingValue}" was not read from the sample label` : null;
}

async function fetchServerReport(firestore: Firestore, functionsUrl: string) {
  const checkId = randomUUID();
  const labelBase64 = await readFile(SAMPLE_LABEL_PATH, 'base64');
  const permitReference = getCheckPermitReference(firestore, checkId);
  await permitReference.create({});
  try {
    const url = `${functionsUrl}/${getCallablePath(checkDeploymentCallable.name)}`;
    const response = await postCallable(url, {checkId, labelBase64});
    if (!response.ok) throw new Error(`${url} answered ${response.status}`);
    return z.object({result: checkDeploymentCallable.response}).parse(await response.json()).result;
  } finally {
    await permitReference.delete();
  }
}

/** Checks a deployed project. The list ends early at a failure that the remaining checks depend on. */
export async function runChecks(firestore: Firestore, functionsUrl: string): Promise<CheckResult[]> {
  const dataVersionResult = await runCheck('Data version', () => findDataVersionProblem(firestore));
  const functionsResult = await runCheck('Functions', () => findFunctionsProblem(functionsUrl));
  const results = [dataVersionResult, functionsResult];
  if (functionsResult.problem) return results;

  const report = await fetchServerReport(firestore, functionsUrl).catch(formatError);
  if (typeof report === 'string') return [...results, createResult('Firestore access', report)];
  return [
    ...results,
    createResult('Firestore access', null),
    createResult('Token signing', report.signingError),
    createResult('SMTP login', report.smtpError),
    await runCheck('Recipient pages', () => findPagesProblem(report.pagesUrl)),
    createResult('Label reader', report.readerError ?? findLabelProblem(report.labelValues)),
  ];
}
