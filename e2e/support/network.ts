import type {Page, Route} from 'playwright-core';

const FIRESTORE_URL_PATTERN = /google\.firestore\.v1\.Firestore\/Listen/;

/** Leaves Firestore's new requests unanswered, as a stalled server would. Returns the function that releases them. */
export async function holdFirestoreRequests(page: Page): Promise<() => Promise<void>> {
  const heldRoutes: Route[] = [];
  let isHolding = true;
  await page.route(FIRESTORE_URL_PATTERN, route => (isHolding ? void heldRoutes.push(route) : route.continue()));
  return async () => {
    isHolding = false;
    await Promise.allSettled(heldRoutes.map(route => route.continue()));
  };
}
