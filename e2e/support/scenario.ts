import {randomUUID} from 'node:crypto';
import {createBackendControls} from '@postnook/dev/testing/backendControls';
import {TEST_PASSWORD} from '@postnook/dev/testing/password';
import type {TestBackend} from '@postnook/dev/testing/testBackend';
import type {Organisation} from '@postnook/domain/organisations/organisation';
import type {Browser, Page} from 'playwright-core';
import {PHONE_SIZES, openPreview, setPhoneSize, type PreviewOptions} from './browser';

/** Long enough for a sheet or a list to lay itself out again after the window is resized. */
const LAYOUT_DELAY_MS = 500;

/** Saves the page at both phone sizes, in light and dark. */
async function capture(page: Page, name: string): Promise<void> {
  for (const size of PHONE_SIZES) {
    await setPhoneSize(page, size);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({colorScheme});
      // A media query's change event fires with the next frame, which a busy machine can delay.
      await page.evaluate('new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)))');
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      await page.screenshot({path: `screenshots/${colorScheme}-${size.width}/${name}.png`});
    }
  }
  await setPhoneSize(page, PHONE_SIZES[0]);
}

export function createScenarioTools(browser: Browser, backend: TestBackend) {
  return {
    browser,
    backend,
    capture,

    /** Creates an organisation with an admin and a staff member. */
    async createMailroom(organisationFields: Partial<Organisation> = {}) {
      const orgId = randomUUID();
      const controls = createBackendControls(backend.getServer(), orgId);
      return {...controls, ...(await controls.addMailroom(organisationFields)), orgId};
    },

    /** Opens the app, signed in as `user`; `null` shows the sign-in screen. */
    openApp(user: {email: string} | null, options: PreviewOptions = {}): Promise<Page> {
      const login = user ? {email: user.email, password: TEST_PASSWORD} : undefined;
      return openPreview(browser, {functionsPort: backend.port, login, ...options});
    },
  };
}

export type ScenarioTools = ReturnType<typeof createScenarioTools>;

/** The default export of each file in e2e/screenshots. */
export type Scenario = (tools: ScenarioTools) => Promise<void>;
