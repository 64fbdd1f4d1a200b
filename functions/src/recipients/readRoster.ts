import {readRosterCallable} from '@postnook/domain/rosterImport/callables';
import {defineHandler} from '../shared/handler';
import {parseRoster} from './roster/parseRoster';

export const readRoster = defineHandler(readRosterCallable, (_dependencies, _caller, {base64, ...options}) =>
  parseRoster(Buffer.from(base64, 'base64'), options),
);
