import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {createFunctions} from '@postnook/functions/createFunctions';
import type {Dependencies} from '@postnook/functions/shared/dependencies';
import express from 'express';
import {FUNCTIONS_REGION, LOOPBACK_HOST, PROJECT_ID} from '../config';
import {getFunctionUrl} from '../functions/environment';
import {startProjectServer, type TestServer} from './testServer';

/** The request size limit of Cloud Functions. */
const MAX_BODY_SIZE = '32mb';

/**
 * Serves the real Cloud Functions from this process, on the Auth and Firestore emulators. The Functions emulator gives
 * each function a process of its own, which a test could not hand a clock or a stand-in to.
 */
export async function startTestBackend() {
  const app = express().use(express.json({limit: MAX_BODY_SIZE}), express.urlencoded());
  const listener = app.listen(0, LOOPBACK_HOST);
  // Closing an idle connection would fail a request that a busy client sends on it at that moment.
  listener.keepAliveTimeout = 0;
  await once(listener, 'listening');
  const {port} = listener.address() as AddressInfo;

  async function startServer(projectId: string): Promise<TestServer> {
    const started = await startProjectServer(projectId, {PAGES_URL: getFunctionUrl('pages', LOOPBACK_HOST, port)});
    started.dependencies.pushGateway = started.production.pushGateway;
    return started;
  }

  let server = await startServer(PROJECT_ID);
  const dependencies: Dependencies = server.dependencies;
  // The test server runs the trigger's handler itself.
  const {sendEmail, ...httpFunctions} = createFunctions(() => dependencies);
  for (const [name, cloudFunction] of Object.entries(httpFunctions)) {
    app.use(`/:projectId/${FUNCTIONS_REGION}/${name}`, (request, response) =>
      cloudFunction(Object.assign(request, {rawBody: Buffer.alloc(0)}), response),
    );
  }

  return {
    app,
    port,
    getServer: () => server,
    /** Replaces the inbox, the clock and the stand-ins with new ones, and serves the documents of `projectId`. */
    async reset(projectId: string = PROJECT_ID): Promise<void> {
      await server.stop();
      const next = await startServer(projectId);
      server = {...next, dependencies: Object.assign(dependencies, next.dependencies)};
    },
    async stop(): Promise<void> {
      listener.close().closeAllConnections();
      await server.stop();
    },
  };
}

export type TestBackend = Awaited<ReturnType<typeof startTestBackend>>;
