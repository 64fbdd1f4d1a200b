import {defineDefaults} from './migration';

export const recipientErasure = defineDefaults('recipients', {hostId: null, erasedAt: null, isErasurePending: false});
export const itemErasure = defineDefaults('items', {isErased: false});
