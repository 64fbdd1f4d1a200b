import {fork, type ChildProcess} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import {LOOPBACK_HOST} from '../../config';
import type {BackendControls} from '../../testing/backendControls';

// The Admin SDK and the OCR do not run inside Jest's React Native environment, so the backend is a child process.
let backendProcess: ChildProcess | undefined;
let backendPort: Promise<number> | undefined;

async function startBackendProcess(): Promise<number> {
  backendProcess = fork('dev/testing/backendProcess.ts', {
    execArgv: ['--import', 'tsx'],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const [port] = await once(backendProcess, 'message');
  return port;
}

afterAll(() => void backendProcess?.kill());

async function callControl(port: number, orgId: string, name: string, parameters: unknown[]): Promise<unknown> {
  const response = await fetch(`http://${LOOPBACK_HOST}:${port}/controls/${orgId}/${name}`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify(parameters),
  });
  if (!response.ok) throw new Error(`Backend control ${name} failed: ${await response.text()}`);
  return JSON.parse(await response.text()).result;
}

/** Creates an organisation of its own for the current test, with an admin and a staff member. */
export async function createMailroom(organisationFields: Partial<Organisation> = {}) {
  const functionsPort = await (backendPort ??= startBackendProcess());
  const orgId = randomUUID();
  const names = (await callControl(functionsPort, orgId, 'reset', [])) as string[];
  const controls = Object.fromEntries(
    names.map(name => [name, (...parameters: unknown[]) => callControl(functionsPort, orgId, name, parameters)]),
  ) as unknown as BackendControls;

  return {...controls, ...(await controls.addMailroom(organisationFields)), orgId, functionsPort};
}

export type RemoteMailroom = Awaited<ReturnType<typeof createMailroom>>;
