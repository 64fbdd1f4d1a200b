import {initializeApp} from 'firebase-admin/app';
import {createDependencies} from './createDependencies';
import {createFunctions} from './createFunctions';
import {parseConfig} from './shared/config';

export = createFunctions(() => createDependencies(initializeApp(), parseConfig(process.env)));
