import {createDependencies} from '@postnook/functions/createDependencies';
import {parseConfig} from '@postnook/functions/shared/config';
import type {Dependencies} from '@postnook/functions/shared/dependencies';
import {getEmulatorApp} from './emulatorApp';
import {getLocalSettings} from './environment';

/** The production dependencies on the emulators and the local inbox, for a script that runs beside them. */
export function createLocalDependencies(publicHost?: string): Dependencies {
  return createDependencies(getEmulatorApp(), parseConfig(getLocalSettings(publicHost)));
}
