import {defineDefaults} from './migration';

export const householdName = defineDefaults('items', {householdName: null});
