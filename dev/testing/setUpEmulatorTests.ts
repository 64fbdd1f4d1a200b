import {EMULATOR_ENVIRONMENT} from '../functions/environment';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
