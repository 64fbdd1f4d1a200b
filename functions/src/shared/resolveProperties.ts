type Resolved<Promises> = {[Name in keyof Promises]: Awaited<Promises[Name]>};

/** `Promise.all` for the properties of an object. */
export async function resolveProperties<Promises extends object>(promises: Promises): Promise<Resolved<Promises>> {
  const entries = Object.entries(promises).map(async ([name, promise]) => [name, await promise]);
  return Object.fromEntries(await Promise.all(entries));
}
