import {randomUUID} from 'node:crypto';
import {createBackendControls} from '@postnook/dev/testing/backendControls';
import type {OrganisationFields} from '@postnook/dev/testing/mailrooms';
import {TEST_PASSWORD} from '@postnook/dev/testing/password';
import type {TestBackend} from '@postnook/dev/testing/testBackend';
import {FIRST_MAILROOM_ID} from '@postnook/domain/mailrooms/mailroom';
import type {Browser, Page} from 'playwright-core';
import {openPreview, type PreviewOptions} from './browser';
import {captureDocument, captureScreen} from './capture';

export function createScenarioTools(browser: Browser, backend: TestBackend) {
  return {
    backend,
    capture: captureScreen,
    captureDocument,

    /** Creates an organisation with an admin and a staff member. */
    async createMailroom(organisationFields: OrganisationFields = {}) {
      const orgId = randomUUID();
      const controls = createBackendControls(backend.getServer(), orgId);
      return {...controls, ...(await controls.addMailroom(organisationFields)), orgId};
    },

    /** Opens the app, signed in as `user` and in their first mailroom; `null` shows the sign-in screen. */
    openApp(user: {email: string; orgId?: string} | null, options: PreviewOptions = {}): Promise<Page> {
      const login = user ? {email: user.email, password: TEST_PASSWORD} : undefined;
      const mailroomIdByOrgId = user?.orgId ? {[user.orgId]: FIRST_MAILROOM_ID} : {};
      return openPreview(browser, {
        functionsPort: backend.port,
        login,
        mailroomIdByOrgId,
        deviceScaleFactor: 2,
        ...options,
      });
    },

    /** Opens a blank page for recipient pages and e-mails, which must work without JavaScript. */
    openDocument: () => browser.newPage({deviceScaleFactor: 2, javaScriptEnabled: false}),
  };
}

export type ScenarioTools = ReturnType<typeof createScenarioTools>;

/** The default export of each file in e2e/screenshots. */
export type Scenario = (tools: ScenarioTools) => Promise<void>;
