import {LOOPBACK_HOST, PORTS} from '@postnook/dev/config';
import type {PreviewSettings} from '@postnook/dev/preview/previewSettings';
import {findChromium} from '@postnook/dev/scripts/lib/prerequisites';
import {chromium, type Browser, type Page} from 'playwright-core';
import {installCamera} from './camera';

export const PHONE_SIZES = [
  {width: 390, height: 844, insets: {top: 47, bottom: 34}},
  {width: 320, height: 568, insets: {top: 20, bottom: 0}},
] as const;

/** react-native-safe-area-context reads a browser's insets at the end of a 50 ms transition. */
const INSET_DELAY_MS = 150;
const ACTION_TIMEOUT_MS = 120_000;
/** The first load waits for Metro to bundle the app. */
const LOAD_TIMEOUT_MS = 420_000;

/** Starts Chromium with a fake camera. It can reach no host but this machine. */
export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
      '--use-fake-device-for-media-stream',
    ],
  });
}

export async function setPhoneSize(page: Page, {width, height, insets}: (typeof PHONE_SIZES)[number]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
  // react-native-web reports no layout for a change of padding alone, so the insets must arrive before the resize.
  await page.waitForTimeout(INSET_DELAY_MS);
  await page.setViewportSize({width, height});
}

export interface PreviewOptions extends PreviewSettings {
  isCameraPermitted?: boolean;
  /** The app's default is on, which would photograph the camera's default label as soon as Scan opens. */
  isAutoCaptureOn?: boolean;
  mailroomIdByOrgId?: Record<string, string>;
  deviceScaleFactor?: number;
}

/** Opens the preview in a new browser profile at phone size. */
export async function openPreview(
  browser: Browser,
  {
    isCameraPermitted = true,
    isAutoCaptureOn = false,
    mailroomIdByOrgId = {},
    deviceScaleFactor,
    ...settings
  }: PreviewOptions,
): Promise<Page> {
  const context = await browser.newContext({
    deviceScaleFactor,
    hasTouch: true,
    reducedMotion: 'reduce',
    permissions: isCameraPermitted ? ['camera'] : [],
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(LOAD_TIMEOUT_MS);
  // Metro's sockets would reload the page whenever a source file is saved.
  await context.routeWebSocket(
    url => url.port === String(PORTS.preview),
    () => undefined,
  );
  await installCamera(context);
  const preferencesJson = JSON.stringify({version: 2, state: {isAutoCaptureOn, mailroomIdByOrgId}});
  await context.addInitScript(`localStorage.preferences ??= '${preferencesJson}'`);
  await context.addInitScript(`window.previewSettings = ${JSON.stringify(settings)}`);

  const page = await context.newPage();
  page.on('pageerror', error => console.error(`Page error: ${error.stack}`));
  await setPhoneSize(page, PHONE_SIZES[0]);
  await page.goto(`http://${LOOPBACK_HOST}:${PORTS.preview}`);
  return page;
}
