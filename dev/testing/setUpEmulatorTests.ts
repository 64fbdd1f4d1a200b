import {vi} from 'vitest';
import {EMULATOR_ENVIRONMENT} from '../functions/environment';

Object.assign(process.env, EMULATOR_ENVIRONMENT);

// The Functions SDK writes a debug line for each call, through the console method that it finds when it loads.
vi.spyOn(console, 'debug').mockReturnValue();
