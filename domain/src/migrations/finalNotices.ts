import {defineDefaults} from './migration';

export const finalNotices = defineDefaults('items', {finalNotice: null});
