import {createBackendControls} from './backendControls';
import {startListenerRefresh} from './listenerRefresh';
import {startTestBackend} from './testBackend';

/** Runs the test backend for a Jest test file, with its controls over HTTP, until the parent process ends. */
async function serveBackend(): Promise<void> {
  const backend = await startTestBackend();
  const refreshTimer = startListenerRefresh(() => backend.getServer().dependencies.database.firestore);

  backend.app.post('/controls/:orgId/:name', async ({params, body}, response) => {
    if (params.name === 'reset') {
      // Restarting the interval with each test spares a short test the refresh's commits.
      refreshTimer.refresh();
      await backend.reset(...body);
    }
    const controls = createBackendControls(backend.getServer(), params.orgId);
    const control = Reflect.get(controls, params.name);
    response.json({result: params.name === 'reset' ? Object.keys(controls) : await control(...body)});
  });

  process.on('disconnect', () => process.exit());
  process.send?.(backend.port);
}

void serveBackend();
