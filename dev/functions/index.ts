import {createDependencies} from '@postnook/functions/createDependencies';
import {createFunctions} from '@postnook/functions/createFunctions';
import {parseConfig} from '@postnook/functions/shared/config';
import {getEmulatorApp} from './emulatorApp';

export = createFunctions(() => createDependencies(getEmulatorApp(), parseConfig(process.env)));
