import {randomUUID} from 'node:crypto';
import {LOOPBACK_HOST} from '../../config';
import type {BackendControls} from '../../testing/backendControls';
import type {OrganisationFields} from '../../testing/mailrooms';
import {createProjectId} from '../../testing/projectId';

/** Starts this worker's backend process at the first call. jest/environment.js defines it. */
declare function getBackendPort(): Promise<number>;

let projectId: string;

beforeEach(() => {
  projectId = createProjectId();
});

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
export async function createMailroom(organisationFields: OrganisationFields = {}) {
  const functionsPort = await getBackendPort();
  const orgId = randomUUID();
  const names = (await callControl(functionsPort, orgId, 'reset', [projectId])) as string[];
  const controls = Object.fromEntries(
    names.map(name => [name, (...parameters: unknown[]) => callControl(functionsPort, orgId, name, parameters)]),
  ) as unknown as BackendControls;

  return {...controls, ...(await controls.addMailroom(organisationFields)), orgId, projectId, functionsPort};
}

export type RemoteMailroom = Awaited<ReturnType<typeof createMailroom>>;
