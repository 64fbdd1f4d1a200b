import {randomUUID} from 'node:crypto';
import manifest from '../../fixtures/release-1.0.0/manifest.json';
import phone from '../../fixtures/release-1.0.0/phone.json';
import type {RemoteMailroom} from './remoteMailroom';
import type {TestDevice} from './testDevice';

const ID_PATTERN = new RegExp(`[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}|${manifest.staffIds.member}`, 'g');

/**
 * Puts on `device` what a phone with release 1.0.0 stored. The ids become those of
 * `mailroom` or new ones. The cache gets the current time, since it expires after 30 days.
 */
export async function restoreReleasedPhone({services}: TestDevice, mailroom: RemoteMailroom): Promise<void> {
  const newIds: Record<string, string> = {
    [manifest.orgId]: mailroom.orgId,
    [manifest.staffIds.member]: mailroom.staff.id,
  };
  const replaceIds = (text: string) => text.replace(ID_PATTERN, id => (newIds[id] ??= randomUUID()));
  const queryCache = phone.storage.queryCache.replace(/"timestamp":\d+/, `"timestamp":${Date.now()}`);

  for (const [key, value] of Object.entries({...phone.storage, queryCache})) {
    await services.storage.setItem(key, replaceIds(value));
  }
  for (const [key, value] of Object.entries(phone.secureStorage)) {
    await services.secureStorage.setItem(replaceIds(key), replaceIds(value));
  }
  for (const [name, base64] of Object.entries(phone.captureFiles)) {
    await services.captureFiles.writeFile(replaceIds(name), Buffer.from(base64, 'base64'));
  }
  for (const [name, text] of Object.entries(phone.cacheFiles)) {
    await services.cacheFiles.writeFile(replaceIds(name), Buffer.from(replaceIds(text)));
  }
}
