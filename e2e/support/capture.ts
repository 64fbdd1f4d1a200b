import type {Page} from 'playwright-core';
import {scrollToText} from './actions';
import {PHONE_SIZES, setPhoneSize} from './browser';

const [REGULAR_PHONE] = PHONE_SIZES;
const LARGE_FONT_SCALE = 2;
/** Long enough for a sheet or a list to finish its layout after a press, a resize or a change of font scale. */
const LAYOUT_DELAY_MS = 300;

/** The app sees a resize or a media query's change with the next frame, which a busy machine can delay. */
async function waitForRender(page: Page): Promise<void> {
  await page.evaluate('new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve)))');
}

async function waitForLayout(page: Page): Promise<void> {
  await waitForRender(page);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await waitForRender(page);
}

/** A sheet that is resized while it is open can stop short of its position. One more resize makes it measure again. */
async function repositionOpenSheet(page: Page): Promise<void> {
  const size = page.viewportSize();
  if (!size || (await page.getByRole('dialog').count()) === 0) return;
  for (const height of [size.height + 1, size.height]) {
    await page.setViewportSize({width: size.width, height});
    await waitForLayout(page);
  }
}

async function setFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(`window.setFontScale(${fontScale})`);
}

/**
 * Saves the app's screen at both phone sizes in light and dark, and once with large text. Each layout scrolls to
 * `subjectText`, for a state that shows further down the screen.
 */
export async function captureScreen(page: Page, name: string, subjectText?: string | RegExp): Promise<void> {
  async function saveScreenshot(variant: string): Promise<void> {
    if (subjectText) await scrollToText(page, subjectText);
    await page.screenshot({path: `screenshots/${variant}/${name}.png`});
  }

  for (const size of PHONE_SIZES) {
    await page.emulateMedia({colorScheme: 'light'});
    await setPhoneSize(page, size);
    await waitForLayout(page);
    if (size !== REGULAR_PHONE) await repositionOpenSheet(page);
    await saveScreenshot(`light-${size.width}`);
    await page.emulateMedia({colorScheme: 'dark'});
    await waitForRender(page);
    await saveScreenshot(`dark-${size.width}`);
  }

  await page.emulateMedia({colorScheme: 'light'});
  await setPhoneSize(page, REGULAR_PHONE);
  await setFontScale(page, LARGE_FONT_SCALE);
  await waitForLayout(page);
  await repositionOpenSheet(page);
  await saveScreenshot(`large-text-${REGULAR_PHONE.width}`);
  await setFontScale(page, 1);
  await waitForLayout(page);
}

/** Saves the whole of a recipient page or an e-mail at both phone sizes, in light and dark. It runs no script. */
export async function captureDocument(page: Page, name: string): Promise<void> {
  for (const size of PHONE_SIZES) {
    await setPhoneSize(page, size);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({colorScheme});
      await page.screenshot({path: `screenshots/${colorScheme}-${size.width}/${name}.png`, fullPage: true});
    }
  }
}
