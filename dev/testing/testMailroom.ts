import {randomUUID} from 'node:crypto';
import type {Callable, CallableRequest} from '@postnook/domain/shared/callable';
import type {StaffUser} from '@postnook/domain/staff/staffUser';
import type {CallableHandler} from '@postnook/functions/shared/handler';
import {onTestFinished} from 'vitest';
import {createFixtures} from './fixtures';
import type {OrganisationFields} from './mailrooms';
import {createProjectId} from './projectId';
import {startProjectServer} from './testServer';

let testProjectId: string | undefined;

/** The organisations of one test share a project, so that the test can show what keeps them apart. */
function getTestProjectId(): string {
  onTestFinished(() => void (testProjectId = undefined));
  return (testProjectId ??= createProjectId());
}

/** Creates an organisation of its own for the current test, with an admin and a staff member. */
export async function createTestMailroom(organisationFields: OrganisationFields = {}) {
  const server = await startProjectServer(getTestProjectId());
  onTestFinished(server.stop);

  const orgId: string = randomUUID();
  const fixtures = createFixtures(server.dependencies, orgId);
  const {organisation, admin, staff} = await fixtures.addMailroom(organisationFields);

  /** Runs a handler in this process, with its guard and validation, as `caller`. Its e-mails may still be in flight. */
  function callWithoutDelivery<Contract extends Callable>(
    handler: CallableHandler<Contract>,
    request: CallableRequest<Contract>,
    caller: StaffUser = staff,
  ) {
    return handler.run(server.dependencies, {uid: caller.id, email: caller.email, orgId: caller.orgId}, request);
  }

  /** Also waits for the first attempt at each e-mail that the handler enqueues. */
  const call: typeof callWithoutDelivery = (...parameters) =>
    callWithoutDelivery(...parameters).finally(server.waitForDeliveries);

  return {...server, ...fixtures, orgId, organisation, admin, staff, call, callWithoutDelivery};
}

export type TestMailroom = Awaited<ReturnType<typeof createTestMailroom>>;
