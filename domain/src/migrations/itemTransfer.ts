import {defineDefaults} from './migration';

export const itemTransfer = defineDefaults('items', {transfer: null});
