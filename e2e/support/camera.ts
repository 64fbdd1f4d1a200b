import {readFile} from 'node:fs/promises';
import type {BrowserContext, Page} from 'playwright-core';

const DEFAULT_IMAGE_PATH = 'dev/fixtures/labels/013.jpg';
/** Frames of the previous image can still be on their way to the video element. */
const STALE_FRAME_COUNT = 2;
const FRAME_COUNT_SCRIPT = "document.querySelector('video')?.getVideoPlaybackQuality().totalVideoFrames";

function buildSetImageScript(image: Buffer): string {
  return `window.setCameraImage?.('data:application/octet-stream;base64,${image.toString('base64')}')`;
}

/** Gives each page a camera that shows a label for Conor O'Keefe until `showToCamera` changes it. */
export async function installCamera(context: BrowserContext): Promise<void> {
  const feedScript = await readFile('e2e/support/cameraFeed.js', 'utf8');
  await context.addInitScript(`${feedScript}\n${buildSetImageScript(await readFile(DEFAULT_IMAGE_PATH))}`);
}

/** Shows a JPEG or PNG to the camera. When the camera is open, it returns once the video shows the image. */
export async function showToCamera(page: Page, image: Buffer): Promise<void> {
  await page.evaluate(buildSetImageScript(image));
  const endFrameCount = Number(await page.evaluate(`${FRAME_COUNT_SCRIPT} ?? 0`)) + STALE_FRAME_COUNT;
  // A scanner removes its video as soon as it reads a code.
  await page.waitForFunction(`(${FRAME_COUNT_SCRIPT} ?? Infinity) > ${endFrameCount}`);
}
