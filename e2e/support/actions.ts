import type {Locator, Page} from 'playwright-core';

type Role = Parameters<Page['getByRole']>[0];

/** Screens under the top one stay in the page, so every look-up keeps to what is visible and takes the topmost. */
function getTopmost(locator: Locator): Locator {
  return locator.filter({visible: true}).last();
}

export function press(page: Page, name: string | RegExp, role: Role = 'button'): Promise<void> {
  return getTopmost(page.getByRole(role, {name, exact: true})).click();
}

export function fillIn(page: Page, label: string | RegExp, text: string): Promise<void> {
  return getTopmost(page.getByRole('textbox', {name: label, exact: true})).fill(text);
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return getTopmost(page.getByText(text)).waitFor();
}

export function scrollToText(page: Page, text: string | RegExp): Promise<void> {
  return getTopmost(page.getByText(text)).evaluate(element => element.scrollIntoView({block: 'center'}));
}

/** Presses a button that opens the photo library or the document picker, and picks the files at `filePaths`. */
export async function pickFiles(page: Page, buttonName: string | RegExp, filePaths: string[]): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, buttonName)]);
  await chooser.setFiles(filePaths);
}

/** In a browser, expo-camera reports that it is ready before the video has enough data for a photo. */
export async function takePhoto(page: Page): Promise<void> {
  await page.waitForFunction("document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA");
  await press(page, 'Take photo');
}

export async function drawSignature(page: Page): Promise<void> {
  const box = await page.locator('canvas').boundingBox();
  if (!box) throw new Error('The signature canvas is not visible');
  const startX = box.x + 60;
  const centerY = box.y + box.height / 2;
  await page.mouse.move(startX, centerY);
  await page.mouse.down();
  for (let step = 1; step <= 40; step++) {
    await page.mouse.move(startX + step * 5 - Math.sin(step) * 14, centerY + Math.sin(step * 0.9) * (50 - step));
  }
  await page.mouse.up();
}
