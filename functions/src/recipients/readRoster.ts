import {readRosterCallable} from '@postnook/domain/recipients/callables';
import {defineHandler} from '../shared/handler';
import {parseRoster} from './roster/parseRoster';

export const readRoster = defineHandler(readRosterCallable, async (_dependencies, _caller, {base64, mapping}) =>
  parseRoster(Buffer.from(base64, 'base64'), mapping),
);
