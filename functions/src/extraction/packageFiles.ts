import {createRequire} from 'node:module';

/** Returns the path of a file in an installed package, whether this module runs from source or from the bundle. */
export function resolvePackageFile(specifier: string): string {
  return createRequire(__filename).resolve(specifier);
}
