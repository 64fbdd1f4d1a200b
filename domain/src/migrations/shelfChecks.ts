import {defineDefaults} from './migration';

export const itemShelfChecks = defineDefaults('items', {isMissing: false, shelfVersion: 0});
export const shelfRenames = defineDefaults('organisations', {shelfRenames: []});
