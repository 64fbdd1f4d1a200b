import {once} from 'node:events';
import {createServer} from 'node:http';
import {deleteApp} from 'firebase-admin/app';
import {getAuth} from 'firebase-admin/auth';
import {expect, onTestFinished, test, vi} from 'vitest';
import {initializeOperatorApp} from './operatorApp';

test('a request to Authentication names the project as its quota project', async () => {
  const server = createServer((_request, response) => response.end('{}')).listen(0, '127.0.0.1');
  await once(server, 'listening');
  vi.stubEnv('FIREBASE_AUTH_EMULATOR_HOST', `127.0.0.1:${server.address().port}`);
  vi.stubEnv('METADATA_SERVER_DETECTION', 'none');
  vi.stubEnv('GOOGLE_CLOUD_QUOTA_PROJECT', undefined);
  const app = initializeOperatorApp('demo-quota');
  onTestFinished(async () => {
    vi.unstubAllEnvs();
    server.close();
    await deleteApp(app);
  });

  const [[request]] = await Promise.all([once(server, 'request'), getAuth(app).listUsers()]);

  expect(request.headers['x-goog-user-project']).toBe('demo-quota');
});
