import {createRequire} from 'node:module';

/** Node's own `require`, which finds installed packages from the source and from the bundle alike. */
export const requirePackage = createRequire(__filename);
